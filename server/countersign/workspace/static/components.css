.card {
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--card);
}
.card header p {
  margin-top: 2px;
  color: var(--text-muted);
  font: var(--font-detail);
}
.card-link {
  border: 0;
  color: var(--text);
  font: var(--font-body);
  text-align: left;
  cursor: pointer;
}
.card-link:hover {
  outline: 2px solid var(--divider);
  text-decoration: none;
}
.card-link strong,
.card-link .detail {
  display: block;
}

.summary-card {
  padding: 28px;
  border-radius: var(--radius-card);
  background: var(--summary-card);
  color: var(--on-summary-card);
}
.summary-card .figure-label,
.summary-card p {
  color: var(--on-summary-card-muted);
}
.summary-card .button {
  background: var(--on-summary-card);
  color: #12294d;
}
.figure-label {
  display: block;
  color: var(--text-muted);
  font: var(--font-detail);
  font-weight: 600;
}
.figure {
  display: block;
  font: var(--font-heading);
}
.summary-card .figure {
  font: var(--font-figure);
}

.tile,
.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-tile);
  background: var(--tone-tint);
  color: var(--tone);
  font: var(--font-label);
}
.avatar {
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font: var(--font-caption);
  font-weight: 800;
}
.media {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
}
.media > div {
  min-width: 0;
}
.media a {
  color: var(--text);
}

.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: var(--radius-pill);
  background: var(--tone-tint);
  color: var(--tone);
  font: var(--font-caption);
  font-weight: 700;
  letter-spacing: 0;
  white-space: nowrap;
}
.pill::before {
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentcolor;
  content: '';
}

.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-input);
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 600;
}
.banner a {
  color: inherit;
  text-decoration: underline;
}

.rows {
  padding: 0;
  list-style: none;
}
.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 0;
  border-top: 1px solid var(--divider);
}
.rows > li > .media {
  flex: 1 1 13rem;
}
.rows > li:last-child {
  padding-bottom: 0;
}
.rows:first-child > li:first-child {
  padding-top: 0;
  border-top: 0;
}

.rows > li > .media:has(+ .icon-button) {
  flex-basis: 0;
}

.table-card {
  position: relative;
  padding: 4px 20px;
  overflow-x: auto;
}
table {
  width: 100%;
  min-width: 32rem;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 10px 16px 10px 0;
  text-align: left;
}
th:last-child,
td:last-child {
  padding-right: 0;
}
th {
  padding-block: 14px 10px;
  color: var(--text-muted);
  font: var(--font-caption);
  white-space: nowrap;
}
td {
  border-top: 1px solid var(--divider);
}
.numeric {
  text-align: right;
}
.nowrap {
  white-space: nowrap;
}
.name-cell {
  width: 20%;
}
.negative {
  color: var(--danger);
}

/* A row becomes a block: its main cell first, then the other cells in two columns under their labels. */
@media (max-width: 40rem) {
  table,
  tbody {
    display: block;
    min-width: 0;
  }
  thead {
    display: none;
  }
  tr {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 8px 16px;
    padding: 14px 0;
  }
  tr + tr {
    border-top: 1px solid var(--divider);
  }
  .table-card td {
    width: auto;
    padding: 0;
    border: 0;
    text-align: left;
    white-space: normal;
  }
  td:empty {
    display: none;
  }
  td[data-label]::before {
    display: block;
    color: var(--text-muted);
    font: var(--font-caption);
    content: attr(data-label);
  }
  .name-cell:last-child {
    grid-column: 1 / -1;
  }
  .main-cell {
    grid-column: 1 / -1;
    order: -1;
  }
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 20px;
  text-align: center;
}
.empty .tile {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  border-radius: 50%;
}
.empty .tile .icon {
  width: 30px;
  height: 30px;
}
.empty p {
  max-width: 28rem;
  margin-bottom: 8px;
  color: var(--text-muted);
}

.secret {
  padding: 16px;
  border-radius: var(--radius-input);
  background: var(--input);
  font:
    700 1.5rem/2rem ui-monospace,
    monospace;
  letter-spacing: 0.06em;
  text-align: center;
  user-select: all;
}
.type-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
  gap: 12px;
}
.type-grid .card {
  padding: 16px;
}
.type-grid-wide {
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
}
.type-grid-wide .card {
  padding: 20px;
}
