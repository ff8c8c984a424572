/* Buttons, and links that look like them. */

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
  text-wrap: balance;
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
