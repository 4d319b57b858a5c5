*,
*::before,
*::after {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: var(--font-body);
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}
h1 {
  font: var(--font-heading);
  letter-spacing: -0.01em;
}
h2 {
  font: var(--font-subtitle);
}
h3,
strong {
  font: inherit;
  font-weight: 700;
}
a {
  color: var(--accent);
  font-weight: 700;
  text-decoration: none;
}
a:hover,
p a {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
}
.detail {
  color: var(--text-muted);
  font: var(--font-detail);
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 23rem);
  gap: 16px;
  align-items: start;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
  gap: 16px;
}
.narrow,
.content:has(> .narrow) > .banner {
  max-width: 42rem;
}

.shell {
  display: grid;
  grid-template-columns: 16rem minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 16px;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: calc(100vh - 32px);
  margin: 16px 0 16px 16px;
  padding: 16px 12px 12px;
  overflow-y: auto;
  border-radius: var(--radius-card);
  background: var(--card);
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 4px;
  color: var(--text);
}
.brand:hover {
  text-decoration: none;
}
.brand strong {
  display: block;
  font: var(--font-subtitle);
  font-weight: 800;
}
.navigation {
  display: grid;
  flex: 1;
  gap: 2px;
  align-content: start;
}
.navigation a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: var(--radius-pill);
  color: var(--text-muted);
  white-space: nowrap;
}
.navigation a:hover {
  background: var(--input);
  color: var(--text);
  text-decoration: none;
}
.navigation a[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}
.account {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 0 0 4px;
  border-top: 1px solid var(--divider);
}
.content {
  width: 100%;
  max-width: 76rem;
  margin: 0 auto;
  padding: 32px 32px 64px;
}
.page-header {
  align-items: end;
  margin-bottom: 4px;
}
.page-header > div {
  max-width: 100%;
}
.page-header > :empty {
  display: none;
}
.page-header p {
  margin-top: 4px;
  color: var(--text-muted);
}
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  justify-self: start;
  min-height: 44px;
  margin: -16px 0 -12px -4px;
  color: var(--text-muted);
}

.standalone {
  max-width: 27rem;
  margin: 0 auto;
  padding: 14vh 20px 48px;
}
.standalone header p {
  margin-top: 6px;
  color: var(--text-muted);
}
.standalone .button {
  width: 100%;
  min-height: 48px;
}
.standalone > .detail {
  text-align: center;
}

@media (max-width: 72rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 50rem) {
  .shell {
    display: block;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 12px;
    height: auto;
    margin: 12px;
  }
  .navigation {
    display: flex;
    flex: 1 0 100%;
    order: 1;
    flex-wrap: wrap;
  }
  .navigation a {
    padding: 0 14px;
  }
  .account {
    padding: 0;
    border: 0;
  }
  .navigation .icon,
  .account > :not(form) {
    display: none;
  }
  .content {
    padding: 16px 12px 48px;
  }
}
