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

.field > input,
textarea,
.amount-input,
.choices {
  display: block;
  width: 100%;
  border: var(--border);
  border-radius: 14px;
  background: var(--card);
}
.field > input,
textarea {
  padding: 13px 16px;
  outline-offset: -1px;
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--text-muted);
  opacity: 1;
}
.field > [aria-invalid],
.amount-input:has([aria-invalid]) {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.code-input {
  font-size: 1.75rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.4em;
  text-align: center;
  text-indent: 0.4em;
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
.large-amount input {
  font-size: 1.75rem;
  font-weight: 700;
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
.choices bdi {
  margin-right: auto;
}

.field > [type="file"] {
  border-style: dashed;
  border-width: 2px;
  padding: 24px 16px;
  color: var(--text-muted);
  font-size: 0.875rem;
  cursor: pointer;
}
::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  border: 0;
  border-radius: 12px;
  padding: 0 14px;
  background: var(--primary-soft);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: inherit;
}
