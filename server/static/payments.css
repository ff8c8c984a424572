/* The pay buttons and the balance. */

.paying-now {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.paying-now label {
  font-size: 0.9375rem;
  font-weight: 500;
}
.paying-now .amount-input {
  flex: none;
  width: max(50% - 4px, 10.5rem);
}
.paying-now input {
  text-align: right;
}

.pay-buttons {
  display: grid;
  gap: 8px;
}
.pay-buttons.compact {
  display: flex;
  flex-wrap: wrap;
}
.pay-buttons.compact > * {
  flex: 1 1 calc(50% - 4px);
  min-width: fit-content;
  padding-inline: 8px;
}
.pay-notes {
  display: grid;
  gap: 4px;
}
.pay-notes strong {
  font-weight: 500;
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  border: 0;
  border-radius: 3px;
  background: var(--surface);
  overflow: hidden;
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--success);
}
progress::-moz-progress-bar {
  border-radius: 3px;
  background: var(--success);
}
