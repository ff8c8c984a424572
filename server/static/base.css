/* Colors, type and element defaults. The values are those of LOOK.md. */

:root {
  color-scheme: light dark;
  --background: #f7f5f0;
  --card: #fff;
  --surface: #edeae2;
  --text: #191b20;
  --text-muted: #62646b;
  --primary: #1d3461;
  --on-primary: #fff;
  --primary-soft: #e5ebf7;
  --pending: #8a5200;
  --pending-soft: #fcf0d6;
  --success: #116b45;
  --success-soft: #e0f3e8;
  --danger: #b3261e;
  --danger-soft: #fce8e5;
  --border: 1px solid rgb(0 0 0 / 10%);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0d0e11;
    --card: #17191e;
    --surface: #20232a;
    --text: #f2f1ec;
    --text-muted: #a3a6ae;
    --primary: #a9c1f5;
    --on-primary: #101a30;
    --primary-soft: #1b2740;
    --pending: #f5c56b;
    --pending-soft: #382a0f;
    --success: #74dba8;
    --success-soft: #11321f;
    --danger: #ffa79f;
    --danger-soft: #401a17;
    --border: 1px solid rgb(255 255 255 / 12%);
  }
}

.primary {
  --tone: var(--primary);
  --tone-soft: var(--primary-soft);
}
.success {
  --tone: var(--success);
  --tone-soft: var(--success-soft);
}
.pending {
  --tone: var(--pending);
  --tone-soft: var(--pending-soft);
}
.danger {
  --tone: var(--danger);
  --tone-soft: var(--danger-soft);
}
.neutral {
  --tone: var(--text-muted);
  --tone-soft: var(--surface);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

html {
  background: var(--background);
  -webkit-text-size-adjust: 100%;
  scroll-padding: 20px;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 34rem;
  min-height: 100svh;
  margin: 0 auto;
  padding: 8px 20px;
  color: var(--text);
  font:
    1rem/1.44 -apple-system,
    Inter,
    system-ui,
    "Segoe UI",
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1rem;
  font-weight: 600;
}
strong {
  color: var(--text);
  font-weight: 600;
}
ul,
ol {
  list-style: none;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 2px;
}
/* A link inside text moves to the next line as a whole. */
:is(p, .pay-notes, .banner) a {
  display: inline-block;
}
code {
  font:
    0.75rem/1.5 ui-monospace,
    Menlo,
    Consolas,
    monospace;
}

button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
summary,
label:has(input) {
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}
fieldset {
  border: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
[tabindex="-1"]:focus {
  outline: 0;
}
[autofocus] {
  scroll-margin: 96px;
}

.muted {
  color: var(--text-muted);
}
.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.user-text {
  white-space: pre-wrap;
}
.selectable {
  -webkit-user-select: all;
  user-select: all;
}
.label {
  color: var(--text-muted);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.11em;
  text-transform: uppercase;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  border: 0;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
  -webkit-user-select: none;
  user-select: none;
}

.icon {
  flex: none;
  width: 1.125em;
  height: 1.125em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (scripting: none) {
  .needs-script {
    display: none !important;
  }
}

@media (scripting: enabled) {
  .without-script {
    display: none !important;
  }
}

@media print {
  form,
  #pay,
  .button,
  .text-button,
  .site-footer nav {
    display: none !important;
  }
}
