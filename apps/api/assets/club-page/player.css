/* A player's card on the club page: his profile and the answer form. */

.players {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  margin-top: -2.5rem;
}

.player,
.empty-state {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.profile,
.answer,
.empty-state {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  padding: clamp(20px, 3vw, 28px);
}

.player-header {
  display: flex;
  gap: 0.875rem;
}

.rank {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border: 1.5px solid var(--text);
  border-radius: 50%;
  font-size: 0.875rem;
  font-weight: 700;
}

h2 {
  padding-block: 0.1875rem;
  font-size: 1.5rem;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
  padding: 0.25rem 0 0;
  list-style: none;
}

.tag {
  padding: 0.125rem 0.5rem;
  border-radius: 8px;
  background: #e9eaec;
  font-size: 0.8125rem;
  font-weight: 600;
}

.message {
  padding: 0.625rem 0.875rem;
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 500;
}

.success {
  background: #e4f1ea;
  color: var(--success);
}

.error {
  background: #f8eced;
  color: var(--error);
}

.measurements,
.details {
  display: grid;
  grid-template-columns: repeat(var(--column-count), minmax(0, 1fr));
  gap: 1rem;
}

.measurements {
  --column-count: 3;
  padding-block: 0.875rem;
  border-block: 1px solid var(--border);
}

.measurements dd {
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: -0.02em;
}

.details {
  --column-count: 2;
}

.details dd,
.career {
  font-size: 0.9375rem;
}

.career {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

.career :is(th, td) {
  padding: 0.375rem 0;
  text-align: left;
  vertical-align: top;
}

.career td {
  border-top: 1px solid var(--border);
}

.career tr > :first-child {
  width: 25.6%;
  padding-right: 1rem;
  color: var(--text-secondary);
  white-space: nowrap;
}

.career tr > :last-child {
  text-align: right;
  white-space: nowrap;
}

/* After an answer the page reloads at this form; the margin keeps the profile in view. */
.answer {
  gap: 0.5rem;
  border-top: 1px solid var(--border);
  background: #fafbfd;
  scroll-margin-top: 45vh;
}

.answer-header {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  justify-content: space-between;
}

h3 {
  font-size: 1rem;
  font-weight: 600;
}

label {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

textarea {
  flex-grow: 1;
  width: 100%;
  padding: 0.625rem 0.75rem;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  color: inherit;
  font: inherit;
  resize: vertical;
}

.answer-buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.5rem;
  margin-top: 0.25rem;
}

@media print, (min-width: 640px) {
  .measurements,
  .details {
    --column-count: 4;
  }
}

@media screen and (min-width: 960px) {
  .player {
    display: flex;
  }

  .profile {
    flex: 1;
  }

  .answer {
    width: 21rem;
    border-top: 0;
    border-left: 1px solid var(--border);
    scroll-margin-top: 25vh;
  }
}
