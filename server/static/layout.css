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
  display: inline-block;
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
