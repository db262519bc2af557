@font-face {
  font-family: Anuphan;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/Anuphan-Regular.ttf');
}

@font-face {
  font-family: Anuphan;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/Anuphan-SemiBold.ttf');
}

/* The colours are the app's design tokens, from src/theme/colors.ts. */
:root {
  color-scheme: light dark;
  --background: #f3f6f8;
  --surface: #ffffff;
  --surface-raised: #e6ecf0;
  --border: #d9e1e7;
  --text: #101418;
  --text-muted: #55636e;
  --accent: #0369a1;
  --on-accent: #ffffff;
  --danger: #b91c1c;
  --warning: #a14a06;
  --success: #047857;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101418;
    --surface: #151c22;
    --surface-raised: #1e2831;
    --border: #26313a;
    --text: #f7fafc;
    --text-muted: #93a1ac;
    --accent: #7dd3fc;
    --on-accent: #0a1117;
    --danger: #f87171;
    --warning: #f59e0b;
    --success: #34d399;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--background);
  color: var(--text);
  font-family: Anuphan, system-ui, sans-serif;
  line-height: 1.5;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
  font-size: 1.25rem;
  font-weight: 600;
}

main {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

svg {
  fill: none;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.5rem;
  font-weight: 600;
}

p,
small {
  color: var(--text-muted);
}

label {
  display: block;
  margin: 16px 0 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--text-muted);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

small {
  display: block;
  margin-top: 4px;
  font-size: 0.875rem;
}

small[role='alert'] {
  color: var(--danger);
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

.mark {
  width: 40px;
  stroke: var(--on-accent);
}

.mark :first-child {
  fill: var(--accent);
  stroke: none;
}

.status {
  display: block;
  width: 56px;
  margin-bottom: 16px;
  padding: 14px;
  border-radius: 50%;
  background: var(--surface-raised);
}

.success {
  stroke: var(--success);
}

.warning {
  stroke: var(--warning);
}

.email {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface-raised);
  color: var(--text);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.action {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  margin-top: 24px;
  border: 0;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.action:active {
  opacity: 0.8;
}
