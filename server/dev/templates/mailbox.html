<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Mailbox · Consta</title>
<style>
  :root {
    color-scheme: light dark;
    --background: light-dark(#f7f5f0, #0d0e11);
    --card: light-dark(#fff, #17191e);
    --text: light-dark(#191b20, #f2f1ec);
    --muted: light-dark(#62646b, #a3a6ae);
    --primary: light-dark(#1d3461, #a9c1f5);
    --primary-soft: light-dark(#e5ebf7, #1b2740);
    --border: light-dark(#0000001a, #ffffff1f);
  }
  * { box-sizing: border-box; margin: 0; }
  body { display: grid; grid-template-columns: 360px 1fr; height: 100dvh; background: var(--background); color: var(--text); font: 15px/21px system-ui, sans-serif; }
  nav { overflow-y: auto; padding: 20px 12px; border-right: 1px solid var(--border); background: var(--card); }
  nav header { padding: 0 12px 16px; }
  h1 { font-size: 24px; line-height: 32px; }
  h2 { font-size: 17px; overflow-wrap: anywhere; }
  p, small { color: var(--muted); font-size: 13px; }
  a { color: var(--primary); }
  nav a { display: block; padding: 10px 12px; border-radius: 12px; color: inherit; text-decoration: none; }
  nav a:hover { background: var(--background); }
  nav a[aria-current] { background: var(--primary-soft); }
  nav a > * { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  nav b { font-weight: 600; }
  main { display: flex; flex-direction: column; min-width: 0; min-height: 0; }
  main > header, details { padding: 16px 24px; background: var(--card); }
  iframe { flex: 1; width: 100%; border: solid var(--border); border-width: 1px 0; }
  summary { color: var(--muted); cursor: pointer; }
  pre { overflow-y: auto; max-height: 50dvh; margin-top: 12px; white-space: pre-wrap; overflow-wrap: anywhere; }
  .empty { margin: auto; padding: 24px; text-align: center; }
  @media (max-width: 760px) {
    body { grid-template: 32dvh 1fr / 100%; }
    nav { border-right: 0; border-bottom: 1px solid var(--border); }
  }
</style>
</head>
<body>
<nav aria-label="Emails">
  <header>
    <h1>Mailbox</h1>
    <p>Everything this dev server would have sent.</p>
  </header>
  {% for (index, email) in listed_emails %}
  <a href="?index={{ index }}" {% if *index == selected_index %}aria-current="true"{% endif %}>
    <b>{{ email.subject }}</b>
    <small>{{ email.to.as_str() }}</small>
  </a>
  {% endfor %}
</nav>
<main>
  {% if let Some(email) = selected_email %}
  <header>
    <h2>{{ email.subject }}</h2>
    <p>
      To {{ email.to.as_str() }}
      {% if let Some(pdf) = email.pdf %} · <a href="/dev/mail/{{ selected_index }}/pdf">{{ pdf.file_name }}</a>{% endif %}
    </p>
  </header>
  <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="<base target='_blank'>{{ email.html }}"></iframe>
  <details>
    <summary>Plain text</summary>
    <pre>{{ email.text }}</pre>
  </details>
  {% else %}
  <div class="empty">
    <h2>No mail yet</h2>
    <p>Ask for a code in the app, and it appears here.</p>
  </div>
  {% endif %}
</main>
<script>
  setInterval(async () => {
    const emails = await (await fetch("/dev/mail.json")).json();
    if (emails.length !== {{ email_count }}) location.replace("/dev/mail");
  }, 2000);
</script>
</body>
</html>
