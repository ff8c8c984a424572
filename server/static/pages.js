// Enhances pages that work without it: local times, copy buttons and a few form conveniences.

const TOAST_DURATION_MS = 2500;

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

function selectAll(selector) {
  return document.querySelectorAll(selector);
}

function showLocalTimes() {
  const language = document.documentElement.lang;
  const locale = navigator.languages.find((tag) => tag.startsWith(language)) ?? language;
  for (const element of selectAll("time[data-format]")) {
    const time = new Date(element.dateTime);
    const isLong = element.dataset.format === "long";
    const isThisYear = time.getFullYear() === new Date().getFullYear();
    const text = time.toLocaleString(locale, {
      year: isLong || !isThisYear ? "numeric" : undefined,
      month: "short",
      day: "numeric",
      hour: "numeric",
      minute: "2-digit",
      timeZoneName: isLong ? "short" : undefined,
    });
    // A line can break after the hyphen of "GMT-8", but not after a minus sign.
    element.textContent = text.replace("GMT-", "GMT−");
  }
}

/** Emails and PDFs print their times in this zone. */
function reportTimeZone() {
  for (const input of selectAll("input[name=timeZone]")) input.value = timeZone;
  for (const link of selectAll("a[data-takes-time-zone]")) {
    link.search += `&${new URLSearchParams({ timeZone })}`;
  }
}

function enableCopyButtons() {
  const toast = document.querySelector(".toast");
  let timer;
  for (const button of selectAll("button[data-copy]")) {
    button.addEventListener("click", async () => {
      clearTimeout(timer);
      try {
        await navigator.clipboard.writeText(button.dataset.copy);
        toast.textContent = toast.dataset.copied;
        timer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
      } catch {
        // Some in-app browsers have no clipboard API.
        prompt(toast.dataset.copyFailed, button.dataset.copy);
      }
    });
  }
}

function startResendCountdown() {
  const button = document.querySelector("button[data-delay]");
  if (!button) return;
  const label = button.textContent;
  // Timers pause while the mail app is in front, so the countdown reads the clock.
  const deadline = Date.now() + button.dataset.delay * 1000;
  const updateButton = () => {
    const seconds = Math.ceil((deadline - Date.now()) / 1000);
    button.disabled = seconds > 0;
    button.textContent = seconds > 0 ? button.dataset.countdown.replace("#", seconds) : label;
    if (seconds > 0) setTimeout(updateButton, 1000);
  };
  updateButton();
}

function fillNameFromChoice() {
  const choices = [...selectAll("input[data-name]")];
  for (const choice of choices) {
    choice.addEventListener("change", () => {
      const nameInput = document.getElementById("name");
      const isUnedited = ["", ...choices.map(({ dataset }) => dataset.name)].includes(
        nameInput.value,
      );
      if (isUnedited) nameInput.value = choice.dataset.name;
    });
  }
}

/** Once the amount is edited, pay links go through the server, which reads it and redirects. */
function followPayingAmount() {
  const input = document.querySelector("#pay #amount");
  if (!input) return;
  const updateLinks = () => {
    for (const link of selectAll("a[data-provider]")) {
      const url = new URL(input.form.action);
      url.search = new URLSearchParams({ amount: input.value, provider: link.dataset.provider });
      link.href = url;
    }
  };
  input.addEventListener("input", updateLinks);
  // Going back restores an edited value without an input event.
  addEventListener("pageshow", () => input.value !== input.defaultValue && updateLinks());
}

showLocalTimes();
reportTimeZone();
enableCopyButtons();
startResendCountdown();
fillNameFromChoice();
followPayingAmount();
// Makes a reload after a refused form a GET, so that it does not spend another attempt.
history.replaceState(null, "", location.href);
