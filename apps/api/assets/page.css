/* The single-card pages: invitation and notices. Colours are the app's theme tokens. */

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: #e2e8f0;
  color: #0f172a;
  font:
    15px/22px system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

.single-card {
  display: grid;
  gap: 16px;
  align-content: center;
  max-width: 472px;
  min-height: 90vh;
  margin: 0 auto;
  padding: 24px 16px;
}

.wordmark {
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 2px;
  text-transform: uppercase;
}

.card {
  display: grid;
  gap: 16px;
  padding: 24px;
  border-radius: 16px;
  background: #1e293b;
  color: #e2e8f0;
}

h1 {
  font-size: 22px;
  font-weight: 600;
  line-height: 30px;
}

.button {
  display: block;
  width: 100%;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: #e2e8f0;
  color: #0f172a;
  font: inherit;
  font-size: 16px;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  background: #fff;
}

.hint {
  color: #94a3b8;
  font-size: 13px;
  line-height: 20px;
}

.copyable {
  padding: 8px 12px;
  border: 1px solid #334155;
  border-radius: 12px;
  font:
    12px/18px ui-monospace,
    monospace;
  user-select: all;
}
