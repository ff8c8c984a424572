{#- Continues `preamble.html`, which `Page::render` puts before it. -#}
<title>{% block title %}{% endblock %} · Consta</title>
<meta property="og:image" content="{{ page.state().config.build_url("/apple-touch-icon.png") }}">
{% block preview %}{% endblock %}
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
  <p>{{ page.translate("page-legal-footer") }}</p>
  <nav>
    <a href="/verify-record">{{ page.translate("page-verify-link") }}</a>
    <a href="/privacy">{{ page.translate("privacy-title") }}</a>
  </nav>
  <p class="toast" role="status" data-copied="{{ page.translate("page-copied") }}" data-copy-failed="{{ page.translate("page-copy-failed") }}"></p>
</footer>
</body>
</html>
