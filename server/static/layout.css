/* The page frame, and the blocks that every page is made of. */

main,
.stack,
.columns,
.section,
.heading {
  display: flex;
  flex-direction: column;
  gap: 20px;
}
main {
  flex: 1;
  padding: 8px 0 32px;
}
.section {
  gap: 8px;
}
.heading {
  gap: 6px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text);
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
}
.brand svg {
  width: 26px;
  height: 26px;
}

.site-footer {
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
}
.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 20px;
}
.site-footer a {
  display: grid;
  place-items: center;
  min-height: 44px;
  color: inherit;
  font-weight: 400;
}

.card {
  container-type: inline-size;
  border: var(--border);
  border-radius: 16px;
  padding: 4px 16px;
  background: var(--card);
}
.card > * {
  padding: 12px 0;
}
.card > * + * {
  border-top: var(--border);
}

.banner {
  display: flex;
  gap: 10px;
  border-radius: 14px;
  padding: 12px 14px;
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 0.9375rem;
}
.banner > .icon {
  margin-top: 0.16em;
}
.banner a {
  color: inherit;
}

.toast:not(:empty) {
  position: fixed;
  inset: auto 0 24px;
  width: fit-content;
  margin: 0 auto;
  border-radius: 22px;
  padding: 10px 20px;
  background: var(--text);
  color: var(--background);
  font-size: 0.9375rem;
  font-weight: 600;
}

@media (min-width: 56rem) {
  body {
    padding-top: 32px;
  }
  main {
    padding-top: 28px;
  }
  .wide {
    max-width: 58rem;
  }
  .columns {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: start;
    gap: 40px;
  }
}
