{% extends "pages/base.html" %}
{% import "pages/components/ui.html" as ui %}

{% block title %}{{ page.translate("page-version").with("version", version.summary.version) }}{% endblock %}

{% block content %}
{{ ui::back_link(path, page.translate("receipt-title")) }}
<div class="heading">
  <p class="muted">{{ page.translate("page-version").with("version", version.summary.version) }}</p>
  <h1 dir="auto">{{ version.terms.title }}</h1>
</div>
{% if let Some(confirmed_at) = version.summary.confirmed_at -%}
{% call ui::banner("success", "check-circle") %}{{ page.translate_html("link-all-confirmed").with_time("time", confirmed_at) }}{% endcall %}
{%- endif %}
{% if let Some(cancelled_at) = agreement.cancelled_at -%}
{% call ui::banner("neutral", "slash") %}{{ page.translate_html("page-cancelled").with_time("time", cancelled_at).with("author", agreement.author_name) }}{% endcall %}
{%- endif %}
{% if version.summary.version != agreement.version -%}
{% call ui::banner("neutral", "info") -%}
{{ page.translate("receipt-earlier-version") }}
<a href="{{ path }}/versions/{{ agreement.version }}">{{ page.translate("receipt-open-version").with("version", agreement.version) }}</a>
{%- endcall %}
{%- endif %}
{{ terms_card }}
{% if let Some(changes) = changes %}{{ changes }}{% endif %}
{{ parties }}
{% endblock %}
