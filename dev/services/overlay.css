/* Imitates the system alert and share sheet, so it does not use the app's theme. */
.system-overlay {
  color-scheme: light dark;
  box-sizing: border-box;
  width: min(310px, 100vw - 32px);
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 28px;
  outline: 0;
  background: light-dark(#fbfbfc, #26272b);
  color: light-dark(#111214, #f5f5f7);
  font:
    15px/20px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-overlay::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-overlay[role="dialog"] {
  width: min(420px, 100vw - 16px);
  max-width: none;
  margin-bottom: 8px;
}

.system-overlay h2 {
  margin: 0 8px;
  font-size: 17px;
  line-height: 22px;
  font-weight: 600;
}

.system-overlay p {
  margin: 8px 8px 0;
  color: light-dark(#55565c, #b9bac0);
  white-space: pre-wrap;
}

.system-overlay div {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin-top: 20px;
}

.system-overlay button {
  flex: 1 0 calc(50% - 4px);
  min-width: fit-content;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#e9e9ec, #3a3b40);
  color: inherit;
  font: inherit;
  font-size: 16px;
  font-weight: 600;
  cursor: pointer;
}

.system-overlay button[data-style="default"] {
  background: #0a62d0;
  color: #ffffff;
}

.system-overlay button[data-style="destructive"] {
  color: light-dark(#b3261e, #ffa79f);
}
