import "./overlay.css";

type OverlayContent<Value extends string> = {
  title: string;
  message?: string;
  choices: { value: Value; label: string; style?: "default" | "cancel" | "destructive" }[];
};

/** Shows a modal `<dialog>`: centered for `alertdialog`, at the bottom edge for `dialog`. */
export function showOverlay<Value extends string>(
  role: "alertdialog" | "dialog",
  { title, message, choices }: OverlayContent<Value>,
): Promise<Value | null> {
  const dialog = document.createElement("dialog");
  dialog.className = "system-overlay";
  dialog.role = role;
  dialog.ariaLabel = title;
  dialog.tabIndex = -1;
  dialog.append(createTextElement("h2", title));
  if (message) dialog.append(createTextElement("p", message));

  const buttonRow = dialog.appendChild(document.createElement("div"));
  for (const { value, label, style = "default" } of choices) {
    const button = buttonRow.appendChild(createTextElement("button", label));
    button.dataset.style = style;
    button.addEventListener("click", () => dialog.close(value));
  }

  document.body.append(dialog);
  dialog.showModal();
  dialog.focus();
  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(choices.find(({ value }) => value === dialog.returnValue)?.value ?? null);
    });
  });
}

function createTextElement(tagName: "h2" | "p" | "button", text: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  return element;
}
