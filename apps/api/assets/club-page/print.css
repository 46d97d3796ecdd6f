/* The club page on paper: no fills or forms, and no player split across two pages. */

@page {
  margin: 14mm 16mm;
}

:root {
  --background: #fff;
  --border: #cbd5e1;
  --gutter: 0;
  font-size: 9.5pt;
}

body,
.players {
  display: block;
  min-height: 0;
  margin-top: 0;
}

.answer,
.message,
.screen-only {
  display: none;
}

h1 {
  font-size: 2.25rem;
}

.page-header {
  padding-bottom: 1.5rem;
}

.wordmark {
  margin-bottom: 1.5rem;
  padding-block: 0 0.75rem;
  border-bottom: 2px solid var(--text);
}

.player,
.footer {
  break-inside: avoid;
}

.player {
  margin-bottom: 1rem;
  border-radius: 8px;
}

.profile {
  gap: 0.75rem;
  padding: 1.25rem;
}

.measurements {
  padding-block: 0.5rem;
}

.tag {
  border: 1px solid;
  background: none;
}

.footer {
  padding-block: 0.5rem 1rem;
}

a {
  text-decoration: none;
}
