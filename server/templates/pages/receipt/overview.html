{% extends "pages/base.html" %}
{% import "pages/components/forms.html" as forms %}
{% import "pages/components/icons.html" as icons %}
{% import "pages/components/ui.html" as ui %}
{% import "pages/receipt/payment_rows.html" as payment_rows %}

{% block title %}{{ page.translate("receipt-title") }}{% endblock %}

{% block content %}
{% include "pages/receipt/status.html" %}
{% if let Some(confirmed) = agreement.confirmed_version && confirmed.version != agreement.version && let Some(confirmed_at) = confirmed.confirmed_at -%}
{% call ui::banner("primary", "check-circle") -%}
{{ page.translate_html("receipt-last-confirmed").with("version", confirmed.version).with_time("time", confirmed_at) }}
<a href="{{ path }}/versions/{{ confirmed.version }}">{{ page.translate("receipt-open-version").with("version", confirmed.version) }}</a>
{%- endcall %}
{%- endif %}
{{ ui::author_deleted_banner(agreement) }}
{{ forms::form_error(agreement.author_name) }}
{% if let Some(url) = self.find_response_url() -%}
{% if reader.status == ParticipantStatus::Declined -%}
<a class="button secondary" href="{{ url }}">{{ page.translate("receipt-confirm-instead") }}</a>
{%- else -%}
<a class="button" href="{{ url }}">{{ page.translate("receipt-respond").with("version", agreement.version) }}</a>
{%- endif %}
{%- endif %}
{{ parties }}
{% if let Some(changes) = changes %}{{ changes }}{% endif %}
{% if let Some(pay_panel) = pay_panel %}{{ pay_panel }}{% endif %}
{% if self.shows_payments() %}{% include "pages/receipt/balance.html" %}{% endif %}
<section class="section">
  <h2 class="label">{{ page.translate("receipt-terms") }}</h2>
  {{ terms_card }}
</section>
{% if agreement.versions.len() > 1 -%}
<section class="section">
  <h2 class="label">{{ page.translate("receipt-versions") }}</h2>
  <ul class="card list">
    {% for version in agreement.versions.iter().rev() -%}
    <li>
      <a class="link-row" href="{{ path }}/versions/{{ version.version }}">
        <span>{{ page.translate("page-version").with("version", version.version) }}<span class="caption">{{ page.format_short_time(version.created_at) }}</span></span>
        {% if version.status == AgreementStatus::Pending && (!loop.first || agreement.cancelled_at.is_some()) -%}
        <span class="chip neutral">{{ page.translate("receipt-version-unconfirmed") }}</span>
        {%- else -%}
        {{ ui::status_chip(version.status) }}
        {%- endif %}
        {{ icons::icon("chevron-right") }}
      </a>
    </li>
    {%- endfor %}
  </ul>
</section>
{%- endif %}
<section class="section">
  <h2 class="label">{{ page.translate("receipt-keep") }}</h2>
  <ul class="card list">
    <li><a class="link-row" href="/receipts/{{ receipt_token }}/record.pdf?language={{ page.language.code() }}" data-takes-time-zone>{{ icons::icon("download") }}<span>{{ page.translate("receipt-download") }}</span></a></li>
    {% if has_due_date && !agreement.paid -%}
    <li><a class="link-row" href="{{ path }}/due-date.ics">{{ icons::icon("calendar") }}<span>{{ page.translate("receipt-calendar") }}</span></a></li>
    {%- endif %}
  </ul>
  <p class="caption">{{ page.translate("receipt-private") }}</p>
</section>
{% endblock %}
