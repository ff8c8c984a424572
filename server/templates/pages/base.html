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
<style>{{ crate::pages::assets::COMMON_STYLES.as_str()|safe }}</style>
{% block extra_styles %}<style>{{ crate::pages::assets::EXTRA_STYLES.as_str()|safe }}</style>{% endblock %}
{#- Rendering waits for the script, so that local times do not shift the layout. #}
<script type="module" blocking="render">{{ crate::pages::assets::SCRIPT.as_str()|safe }}</script>
</head>
<body class="{% block layout %}{% endblock %}">
<header class="site-header">
  <a class="brand" href="/">{% include "pages/components/mark.html" %}Consta</a>
  {% let language = page.get_other_language().code() %}
  <a class="text-button" href="{{ page.build_language_switch_url() }}" lang="{{ language }}" hreflang="{{ language }}" rel="nofollow">{{ page.translate("page-other-language") }}</a>
</header>
<main>
{% block content %}{% endblock %}
</main>
<footer class="site-footer">
  <p>{{ page.translate("record-disclaimer") }}</p>
  <nav>
    <a href="/verify-record">{{ page.translate("page-verify-link") }}</a>
    <a href="/privacy">{{ page.translate("privacy-title") }}</a>
  </nav>
  <p class="toast" role="status" data-copied="{{ page.translate("page-copied") }}" data-copy-failed="{{ page.translate("page-copy-failed") }}"></p>
</footer>
</body>
</html>
