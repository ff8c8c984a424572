/* Everything that the participant page does not use, and therefore leaves out. */

.subheading {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.25;
}
.centered {
  text-align: center;
}

.hero {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding-top: 12px;
  text-align: center;
}
.hero h1 {
  margin: 16px 0 6px;
  text-wrap: balance;
}
.hero p {
  color: var(--text-muted);
  font-size: 0.9375rem;
  text-wrap: balance;
}
.home > svg {
  width: 72px;
  height: 72px;
}

.emblem {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  border-radius: 50%;
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 30px;
}
.emblem.success {
  background: var(--tone);
  box-shadow: 0 0 0 9px var(--tone-soft);
  color: var(--card);
  font-size: 36px;
}

.steps li {
  display: flex;
  gap: 14px;
}
.steps p {
  font-size: 0.9375rem;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 10px;
  background: var(--tone-soft);
  color: var(--tone);
}

@media (prefers-reduced-motion: no-preference) {
  .emblem.success {
    animation: expand-ring 0.6s ease-out;
  }
}

@keyframes expand-ring {
  from {
    box-shadow: 0 0 0 0 var(--tone);
  }
}

.button.soft {
  background: var(--primary-soft);
  color: var(--primary);
}
.button.destructive {
  background: var(--danger-soft);
  color: var(--danger);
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

textarea {
  resize: vertical;
}

.code-input {
  /* All six digits stay visible at any text size. */
  font-size: min(1.75rem, 10vw);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.4em;
  text-align: center;
  text-indent: 0.4em;
}

.large-amount input {
  font-size: 1.75rem;
  font-weight: 700;
}

.field > input[type="file"] {
  border-style: dashed;
  border-width: 2px;
  padding: 24px 16px;
  outline-offset: -2px;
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

.list {
  padding-block: 0;
}
.list > li {
  padding: 4px 0;
}
.link-row .chip {
  flex: none;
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
