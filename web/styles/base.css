:root {
  --background: #fdfbf6;
  --card: #fff;
  --inset: #f3ede3;
  --text: #3d1116;
  --muted: #75565a;
  --subtle: #7c6164;
  --border: #ece3da;
  --control-border: #d9cfc6;
  --input-border: #8f8984;
  --accent: #5d0f17;
  --accent-soft: #f4e9e4;
  --danger: #be123c;
  --danger-soft: #ffecef;
  --warning: #a14a08;
  --warning-soft: #fdf1dc;
  --avatar: #245468;
  --avatar-soft: #dceaf0;
  --shadow: 0 4px 14px #3d111629;
  --sans: 'Hanken Grotesk', sans-serif;
  --serif: Newsreader, serif;
  --pill: 999px;
  --gutter: 16px;

  color-scheme: only light;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
  /* Keeps a focused control clear of the bottom bars. */
  scroll-padding-bottom: 150px;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.35 var(--sans);
  overflow-wrap: break-word;
}

h1,
h2 {
  font: 500 1.625rem/1.15 var(--serif);
}

h1 {
  font-size: 2rem;
}

ul {
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
textarea,
fieldset {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

a,
button {
  cursor: pointer;
  touch-action: manipulation;
}

a:active,
button:active,
[aria-busy] {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

::placeholder {
  color: var(--subtle);
  opacity: 1;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.eyebrow {
  display: block;
  color: var(--muted);
  font: 600 0.75rem/1rem var(--sans);
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.store-name,
.tile-name,
.line-name {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.photo {
  position: relative;
  flex: none;
  overflow: hidden;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 0 0 1px var(--border);
}

.photo img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.photo:empty {
  background: var(--inset) url('../assets/missing-photo.svg') center / clamp(22px, 22%, 56px) no-repeat;
}

.hint {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--muted);
}

.hint a,
.footer a {
  text-decoration: underline;
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--warning-soft);
}

.notice.danger {
  background: var(--danger-soft);
  color: var(--danger);
}
