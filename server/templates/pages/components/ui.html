{% import "pages/components/icons.html" as icons %}

{# `tone` is primary, success, pending, danger or neutral. The caller's body is the text. #}
{% macro banner(tone, icon) -%}
<div class="banner {{ tone }}">{{ icons::icon(icon) }}<div>{{ caller() }}</div></div>
{%- endmacro %}

{% macro hero(tone, icon, title) -%}
<div class="hero">
  <span class="emblem {{ tone }}">{{ icons::icon(icon) }}</span>
  <h1>{{ title }}</h1>
  {{ caller() }}
</div>
{%- endmacro %}

{% macro back_link(url, label) -%}
<a class="text-button back-link" href="{{ url }}">{{ icons::icon("chevron-left") }}{{ label }}</a>
{%- endmacro %}

{% macro status_chip(status, suffix = "") -%}
{% match status -%}
{% when AgreementStatus::Confirmed -%}<span class="chip success">{{ page.translate("page-status-confirmed") }}
{%- when AgreementStatus::Declined -%}<span class="chip danger">{{ page.translate("page-status-declined") }}
{%- when AgreementStatus::Cancelled -%}<span class="chip neutral">{{ page.translate("page-status-cancelled") }}
{%- else -%}<span class="chip pending">{{ page.translate("page-status-pending") }}
{%- endmatch %}{{ suffix }}</span>
{%- endmacro %}

{% macro cancellation(agreement, cancelled_at) -%}
{% if let Some(confirmed) = agreement.confirmed_version && confirmed.version == agreement.version && let Some(confirmed_at) = confirmed.confirmed_at -%}
{{ page.translate_html("page-confirmed-then-cancelled").with_time("confirmed", confirmed_at).with_time("time", cancelled_at).with("author", agreement.author_name) }}
{%- else -%}
{{ page.translate_html("page-cancelled").with_time("time", cancelled_at).with("author", agreement.author_name) }}
{%- endif %}
{%- endmacro %}

{% macro author_deleted_banner(agreement) -%}
{% if agreement.author_deleted -%}
<div class="banner neutral">{{ icons::icon("info") }}<p>{{ page.translate("page-author-deleted").with("author", agreement.author_name) }}</p></div>
{%- endif %}
{%- endmacro %}
