/* The app's design tokens and type scale. */
:root {
  --background: #faf6e9;
  --card: #fffdf7;
  --surface: #ffffff;
  --recessed: #efece1;
  --border: #efe8d6;
  --control-border: #ddd3b8;
  --accent: #ffd500;
  --accent-tint: #fff6d6;
  --highlight: #fff2b2;
  --text: #1c1c1e;
  --text-secondary: #484742;
  --text-muted: #6b6960;
  --error: #a82d1e;
  --link: #2a538a;
  --shadow: 0 6px 18px rgb(140 122 75 / 10%);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  background:
    radial-gradient(600px 360px at 100% 0, var(--accent-tint), transparent) no-repeat,
    linear-gradient(#fdfbf5, var(--background) 160px, #f5efe0);
  color: var(--text);
  font:
    0.9375rem/1.4 -apple-system,
    Inter,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
.figure {
  font-size: clamp(1.375rem, 6vw, 1.75rem);
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  letter-spacing: -0.01em;
}

strong {
  font-weight: 600;
}

a {
  color: var(--link);
}

ol,
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  list-style: none;
}

address {
  font-style: normal;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.secondary {
  color: var(--text-secondary);
}

.muted,
.caption {
  color: var(--text-muted);
}

.caption {
  font-size: 0.8125rem;
}

.label,
th {
  color: var(--text-muted);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.no-wrap {
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.accent {
  --tone: #7a5c00;
  --tone-background: var(--accent-tint);
}

.success {
  --tone: #2a6e2a;
  --tone-background: #dceedc;
}

.warning {
  --tone: #85560f;
  --tone-background: #fbe6c2;
}

.error {
  --tone: var(--error);
  --tone-background: #fad9d2;
}

.info {
  --tone: var(--link);
  --tone-background: #dce6f5;
}

.neutral {
  --tone: var(--text-secondary);
  --tone-background: var(--recessed);
}
