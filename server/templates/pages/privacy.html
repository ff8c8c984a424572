{% extends "pages/base.html" %}

{% macro topic(title_key, text_keys) -%}
<section class="section">
  <h2>{{ page.translate(title_key) }}</h2>
  {% for key in text_keys %}<p class="muted">{{ page.translate(key) }}</p>{% endfor %}
</section>
{%- endmacro %}

{% block title %}{{ page.translate("privacy-title") }}{% endblock %}

{% block content %}
<div class="heading">
  <h1>{{ page.translate("privacy-title") }}</h1>
  <p class="muted">{{ page.translate("privacy-text") }}</p>
</div>
<div class="card">
  {{ topic("privacy-stored-title", ["privacy-stored-profile", "privacy-stored-agreements", "privacy-stored-address"]) }}
  {{ topic("privacy-readers-title", ["privacy-readers-link", "privacy-readers-parties", "privacy-readers-author"]) }}
  {{ topic("privacy-services-title", ["privacy-services-mail", "privacy-services-drafting", "privacy-services-payments"]) }}
  {{ topic("privacy-cookies-title", ["privacy-cookies-text"]) }}
  {{ topic("privacy-deletion-title", ["privacy-export-text", "deletion-removed-text", "deletion-kept-text"]) }}
</div>
<a class="button secondary" href="/account/delete">{{ page.translate("deletion-title") }}</a>
{% endblock %}
