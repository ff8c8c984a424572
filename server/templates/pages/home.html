{% extends "pages/base.html" %}
{% import "pages/components/icons.html" as icons %}

{% macro step(icon, title_key, text_key) -%}
<li>
  <span class="tile primary">{{ icons::icon(icon) }}</span>
  <div><h2>{{ page.translate(title_key) }}</h2><p class="muted">{{ page.translate(text_key) }}</p></div>
</li>
{%- endmacro %}

{% block title %}{{ page.translate("home-title") }}{% endblock %}

{% block content %}
<div class="hero home">
  {% include "pages/components/mark.html" %}
  <h1>{{ page.translate("home-title") }}</h1>
  <p>{{ page.translate("home-text") }}</p>
</div>
<ol class="card steps">
  {{ step("edit", "home-write-title", "home-write-text") }}
  {{ step("link", "home-share-title", "home-share-text") }}
  {{ step("check-circle", "home-keep-title", "home-keep-text") }}
</ol>
<p class="muted centered">{{ page.translate("home-have-link") }}</p>
<a class="button secondary" href="/verify-record">{{ icons::icon("shield") }}{{ page.translate("verify-title") }}</a>
{% endblock %}
