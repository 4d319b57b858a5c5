/* The design tokens of the phone app (src/theme/tokens). */

@font-face {
  font-family: Mulish;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Mulish_400Regular.ttf');
}
@font-face {
  font-family: Mulish;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Mulish_600SemiBold.ttf');
}
@font-face {
  font-family: Mulish;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Mulish_700Bold.ttf');
}
@font-face {
  font-family: Mulish;
  font-weight: 800;
  font-display: swap;
  src: url('fonts/Mulish_800ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f3f4f7, #0d1422);
  --card: light-dark(#ffffff, #182234);
  --input: light-dark(#f7f8fa, #212d43);
  --input-border: light-dark(#858e9f, #6c7a94);
  --divider: light-dark(#e4e7ed, #2a3750);
  --text: light-dark(#111c30, #f1f4f9);
  --text-muted: light-dark(#5c6678, #a3aec2);
  --primary: light-dark(#d03f0f, #ff8a5c);
  --on-primary: light-dark(#ffffff, #1a0c05);
  --selected: light-dark(#12294d, #dce6f8);
  --on-selected: light-dark(#ffffff, #0d1422);
  --summary-card: light-dark(#12294d, #1d3a69);
  --on-summary-card: #ffffff;
  --on-summary-card-muted: #c5d3ea;
  --accent: light-dark(#b5350a, #ffa27d);
  --accent-tint: light-dark(#ffece4, #3d261f);
  --success: light-dark(#146c43, #6fdba0);
  --success-tint: light-dark(#e1f4e8, #15372b);
  --warning: light-dark(#855400, #f7c566);
  --warning-tint: light-dark(#fff1d6, #3a2f17);
  --danger: light-dark(#b3202b, #ff9aa0);
  --danger-tint: light-dark(#fde7e8, #41202a);
  --info: light-dark(#1757b0, #8fbbff);
  --info-tint: light-dark(#e3edfc, #1a3054);
  --neutral: light-dark(#4a5465, #b9c2d4);
  --neutral-tint: light-dark(#ebedf2, #273349);
  --scrim: rgb(13 20 34 / 55%);

  --font-figure: 800 2.75rem/3.25rem Mulish, system-ui, sans-serif;
  --font-heading: 800 1.625rem/2rem Mulish, system-ui, sans-serif;
  --font-title: 700 1.25rem/1.625rem Mulish, system-ui, sans-serif;
  --font-subtitle: 700 1.0625rem/1.375rem Mulish, system-ui, sans-serif;
  --font-label: 700 0.9375rem/1.25rem Mulish, system-ui, sans-serif;
  --font-body: 400 0.9375rem/1.375rem Mulish, system-ui, sans-serif;
  --font-detail: 400 0.8125rem/1.125rem Mulish, system-ui, sans-serif;
  --font-caption: 600 0.75rem/1rem Mulish, system-ui, sans-serif;

  --radius-card: 20px;
  --radius-input: 14px;
  --radius-tile: 12px;
  --radius-pill: 999px;
}

.tone-accent {
  --tone: var(--accent);
  --tone-tint: var(--accent-tint);
}
.tone-success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}
.tone-warning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}
.tone-danger {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}
.tone-info {
  --tone: var(--info);
  --tone-tint: var(--info-tint);
}
.tone-neutral {
  --tone: var(--neutral);
  --tone-tint: var(--neutral-tint);
}
