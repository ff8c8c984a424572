{#- Styles are inline because some mail clients drop <style>. The classes only switch to dark colors. -#}
<!doctype html>
<html lang="{{ content.language.code() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{ content.subject }}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0D0E11 !important; color: #F2F1EC !important; }
  .card { background: #17191E !important; border-color: #33353A !important; }
  .rule { border-color: #33353A !important; }
  .muted { color: #A3A6AE !important; }
  .button { background: #A9C1F5 !important; color: #101A30 !important; }
  .confirmed { color: #74DBA8 !important; }
  .declined { color: #FFA79F !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#F7F5F0">
<table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background:#F7F5F0;color:#191B20">
<tr><td align="center" style="padding:28px 20px 36px">
<div style="max-width:520px;text-align:left;font:16px/23px -apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Inter,Helvetica,Arial,sans-serif;word-break:break-word">
  <p style="margin:0 0 28px;font-size:17px;line-height:28px;font-weight:700">
    <span aria-hidden="true" style="display:inline-block;width:28px;margin-right:6px;border-radius:8px;background:#1D3461;color:#74DBA8;text-align:center">&#10003;</span>
    Consta
  </p>
  <h1 style="margin:0 0 8px;font-size:26px;line-height:32px;font-weight:700;letter-spacing:-0.3px;text-wrap:balance">{{ content.heading }}</h1>
  <p class="muted" style="margin:0 0 20px;color:#62646B">{{ content.introduction }}</p>
  {% block body %}{% endblock %}
  <p class="muted" style="margin:24px 0 0;color:#62646B;font-size:13px;line-height:19px">{% block footer %}{% endblock %}</p>
</div>
</td></tr>
</table>
</body>
</html>
