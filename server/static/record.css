/* The parts of a record: terms, parties and changes. */

.amount {
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.01em;
}
.amount small {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.figures dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.figures > :first-child {
  flex: 999 1 min-content;
}
/* Beside the amount, the date has its label above it. Below the amount, both share a row. */
.figures > div + div {
  display: flex;
  flex: 1 0 min-content;
  flex-flow: row-reverse wrap-reverse;
  align-content: flex-end;
  align-items: baseline;
  justify-content: space-between;
}
.figures > div + div dt {
  order: 1;
}
.figures :is(.amount, .due-date) {
  white-space: nowrap;
}
.due-date {
  font-weight: 600;
  line-height: 1.875rem;
}

.facts {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
}
.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 0 16px;
}
.facts dt {
  color: var(--text-muted);
}
.facts dd {
  flex: none;
  max-width: 65%;
  text-align: right;
  font-weight: 500;
  font-variant-numeric: tabular-nums;
}

.link-row {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 6px 0;
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}
.link-row > .icon {
  color: var(--primary);
}
.link-row > :is(bdi, span):not(.chip, .caption) {
  margin-right: auto;
}
.link-row .caption {
  display: block;
  flex: none;
}

.card > .attachments {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(68px, 1fr));
  gap: 0 8px;
  padding: 4px 0 0;
}
.attachments li:not(.document) {
  padding: 8px 0 4px;
}
.attachments:not(:has(.document)) {
  margin-bottom: 8px;
}
.attachments img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 1;
  border: var(--border);
  border-radius: 10px;
  background: var(--surface);
  object-fit: cover;
  overflow: hidden;
  font-size: 0.6875rem;
}
.attachments .document {
  grid-column: 1 / -1;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  border-radius: 12px;
  padding: 2px 10px;
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
}
.row > .chip {
  margin: 2px 0;
}
.chip::before {
  flex: none;
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentcolor;
  content: "";
}

.parties li {
  display: flex;
  gap: 8px;
  margin-top: 10px;
  font-size: 0.9375rem;
  font-weight: 500;
}
.parties li > div {
  flex: 1;
}
.parties .icon {
  margin-top: 0.16em;
  color: var(--text-muted);
}
.parties .confirmed .icon {
  color: var(--success);
}
.parties .declined .icon {
  color: var(--danger);
}
.parties blockquote {
  margin-top: 6px;
  border-radius: 10px;
  padding: 8px 12px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 400;
}

.card > .fingerprint {
  gap: 2px 6px;
  margin-bottom: -4px;
}
.fingerprint button {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  margin-block: -12px;
  font-size: 0.75rem;
  text-align: left;
}
.fingerprint .icon {
  color: var(--text-muted);
}
.fingerprint noscript {
  flex: 0 0 65%;
}

del,
ins {
  border-radius: 4px;
  padding: 1px 2px;
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}
del {
  background: var(--danger-soft);
  color: var(--danger);
}
ins {
  background: var(--success-soft);
  color: var(--success);
  text-underline-offset: 3px;
}

/* Reached only with enlarged text, which leaves room for one column. */
@container (max-width: 13rem) {
  .amount {
    font-size: min(1.5rem, 13cqi);
  }
  .amount small {
    display: inline-block;
  }
  .figures :is(.amount, .due-date) {
    white-space: normal;
  }
  .figures {
    display: grid;
  }
  .figures > div + div,
  .facts > div {
    display: block;
  }
  .facts dd {
    max-width: none;
    text-align: left;
  }
  .link-row {
    flex-wrap: wrap;
  }
  .link-row > :is(bdi, span):not(.chip, .caption) {
    flex: 1 1 70%;
  }
  .fingerprint button {
    margin-block: 0;
  }
}
