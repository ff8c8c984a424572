<!doctype html>
<html lang="{{ page.language.code() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="#F7F5F0" media="(prefers-color-scheme: light)">
<meta name="theme-color" content="#0D0E11" media="(prefers-color-scheme: dark)">
<title>{% block title %}{% endblock %} · Consta</title>
<meta name="description" content="{{ page.translate("page-description") }}">
<meta property="og:site_name" content="Consta">
<meta property="og:image" content="{{ page.state().config.build_url("/apple-touch-icon.png") }}">
{% block preview %}{% endblock %}
<link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include "pages/components/mark.html" %}{% endfilter %}">
<link rel="stylesheet" href="/static/pages.css?v={{ crate::pages::get_asset_version() }}">
{#- Rendering waits for the script, so that local times do not shift the layout. #}
<script type="module" blocking="render" src="/static/pages.js?v={{ crate::pages::get_asset_version() }}"></script>
</head>
<body class="{% block layout %}{% endblock %}">
<header class="site-header">
  <a class="brand" href="/">{% include "pages/components/mark.html" %}Consta</a>
  {% let language = page.other_language().code() %}
  <a class="text-button" href="{{ page.build_language_switch_url() }}" lang="{{ language }}" hreflang="{{ language }}" rel="nofollow">{{ page.translate("page-other-language") }}</a>
</header>
<main>
{% block content %}{% endblock %}
</main>
<footer class="site-footer">
  <p>{{ page.translate("page-legal-footer") }}</p>
  <nav>
    <a href="/verify-record">{{ page.translate("page-verify-link") }}</a>
    <a href="/privacy">{{ page.translate("privacy-title") }}</a>
  </nav>
  <p class="toast" role="status" data-copied="{{ page.translate("page-copied") }}" data-copy-failed="{{ page.translate("page-copy-failed") }}"></p>
</footer>
</body>
</html>
