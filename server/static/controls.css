/* Buttons and form fields. */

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

.button,
.text-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
}
.button {
  min-height: 52px;
  border: 1px solid transparent;
  border-radius: 16px;
  padding: 8px 16px;
  background: var(--primary);
  color: var(--on-primary);
}
.button.secondary {
  min-height: 48px;
  border: var(--border);
  background: var(--card);
  color: var(--text);
}
.button.soft {
  background: var(--primary-soft);
  color: var(--primary);
}
.button.destructive {
  background: var(--danger-soft);
  color: var(--danger);
}
.button:disabled {
  background: var(--surface);
}
.text-button {
  min-height: 44px;
  color: var(--primary);
  font-size: 0.9375rem;
}
.button:disabled,
.text-button:disabled {
  color: var(--text-muted);
  font-weight: 400;
  font-variant-numeric: tabular-nums;
  cursor: default;
}
.button:active,
.text-button:active,
.link-row:active {
  opacity: 0.8;
}

.back-link {
  align-self: start;
  gap: 2px;
  margin: -8px 0 -16px -4px;
}

.small-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.small-buttons .button {
  min-height: 44px;
  border-radius: 12px;
  font-size: 0.875rem;
}

summary::-webkit-details-marker {
  display: none;
}
details > .stack {
  gap: 12px;
  padding-top: 20px;
}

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

@media (hover: hover) {
  .button:hover:not(:disabled) {
    filter: brightness(0.96);
  }
  .text-button:hover:not(:disabled),
  .link-row:hover > :is(bdi, span):not(.chip, .caption) {
    text-decoration: underline;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 0.1s;
  }
  .button:active {
    scale: 0.98;
  }
}

@media (scripting: none) {
  .needs-script {
    display: none !important;
  }
}

@media (scripting: enabled) {
  .without-script {
    display: none;
  }
}
