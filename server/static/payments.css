/* The pay buttons. */

.paying-now {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.paying-now label {
  flex: 999 1 6rem;
  font-size: 0.9375rem;
  font-weight: 500;
}
.paying-now .amount-input {
  flex: 1 1 max(50% - 4px, 10.5rem);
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
  gap: 6px;
  margin-top: 2px;
}
.pay-notes strong {
  font-weight: 500;
}
