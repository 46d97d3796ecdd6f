/* The frame of the club page. Colours are the app's light tokens, and its dark ones on navy. */

:root {
  --background: #f7f8fb;
  --surface: #fff;
  --border: #e5e7eb;
  --control-border: #8a94a6;
  --text: #0f172a;
  --text-secondary: #475467;
  --text-inverse: #fff;
  --success: #15734c;
  --error: #b0303a;
  --gutter: clamp(16px, 4vw, 32px);
}

@media screen {
  .page-header,
  .landing-page {
    --background: #0f172a;
    --border: #334155;
    --text: #f1f5f9;
    --text-secondary: #94a3b8;
    --text-inverse: #0f172a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body,
.page-header {
  background: var(--background);
  color: var(--text);
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  font:
    1rem/1.5 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1 {
  max-width: 22em;
  font-size: clamp(1.875rem, 5vw, 3rem);
  letter-spacing: -0.025em;
  line-height: 1.15;
  text-wrap: balance;
}

a {
  color: inherit;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: 1080px;
  margin-inline: auto;
  padding-inline: var(--gutter);
}

.wordmark {
  margin-bottom: clamp(1.5rem, 5vw, 3rem);
  padding-block: 1.25rem;
  border-bottom: 1px solid var(--border);
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

.label,
dt,
th {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.label + h1 {
  margin-top: 0.5rem;
}

.introduction {
  margin-top: 0.75rem;
  color: var(--text-secondary);
  font-size: 1.0625rem;
}

.page-header {
  padding-bottom: 4.5rem;
}

.landing-page main {
  display: grid;
  align-content: center;
  padding-bottom: 3rem;
}

.landing-page .button {
  width: min(100%, 24rem);
  min-height: 56px;
  margin-block: 2rem 1rem;
}

.hint,
.footer p {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.button {
  min-height: 48px;
  padding: 0.5rem 1rem;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.button.primary {
  border-color: var(--text);
  background: var(--text);
  color: var(--text-inverse);
}

.button:hover {
  border-color: var(--text);
  opacity: 0.9;
}

.button:active {
  opacity: 0.6;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem 2rem;
  align-items: flex-end;
  justify-content: space-between;
  padding-block: 2rem;
}

.footer address {
  display: grid;
  font-style: normal;
}

/* The padding extends the touch target to 44px without moving the text. */
.footer a {
  margin-block: -10px;
  padding-block: 10px;
}
