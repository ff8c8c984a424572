/* Form fields. */

.field > * + * {
  margin-top: 8px;
}
.field > .label {
  display: block;
  margin-top: 0;
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field > :is(input, textarea),
.amount-input,
.choices {
  display: block;
  width: 100%;
  border: var(--border);
  border-radius: 14px;
  background: var(--card);
}
.field > :is(input, textarea) {
  padding: 13px 16px;
  outline-offset: -1px;
}
::placeholder {
  color: var(--text-muted);
  opacity: 1;
}
.field > :is(input, textarea)[aria-invalid],
.amount-input:has([aria-invalid]),
.choices:has(+ .field-error) {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.amount-input {
  display: flex;
  align-items: baseline;
  gap: 6px;
  padding-right: 16px;
}
.amount-input:focus-within {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}
.amount-input:focus-within:has([aria-invalid]) {
  outline-color: var(--danger);
}
.amount-input input {
  width: 100%;
  padding: 11px 0 11px 16px;
  outline: 0;
  font-weight: 600;
}
.amount-input span {
  flex: none;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}
.choices label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  margin: 0 16px;
  padding: 8px 0;
  font-weight: 500;
}
.choices label + label {
  border-top: var(--border);
}
.choices input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
.choices .row {
  flex: 1;
}
