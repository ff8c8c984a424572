{% extends "pages/base.html" %}
{% import "pages/components/forms.html" as forms %}
{% import "pages/components/ui.html" as ui %}
{% import "pages/receipt/payment_rows.html" as payment_rows %}

{% macro title() -%}
{% if is_payee %}{{ page.translate("payments-record") }}{% else %}{{ page.translate("payments-report-title") }}{% endif %}
{%- endmacro %}

{% block title %}{{ title() }}{% endblock %}

{% block content %}
{{ ui::back_link(path, page.translate("receipt-title")) }}
<div class="heading">
  <p class="muted" dir="auto">{{ agreement.title }}</p>
  <h1>{{ title() }}</h1>
</div>
{% if !open_claims.is_empty() -%}
<section class="section">
  <h2 class="label">{% if is_payee %}{{ page.translate("payments-open-claims-payee") }}{% else %}{{ page.translate("payments-open-claims-payer") }}{% endif %}</h2>
  <ul class="card">
    {% for payment in open_claims %}{{ payment_rows::payment_row(payment) }}{% endfor %}
  </ul>
</section>
{%- endif %}
<form class="stack" method="post" action="{{ path }}/payment">
  <input type="hidden" name="paymentId" value="{{ payment_id }}">
  <input type="hidden" name="currency" value="{{ currency }}">
  {{ forms::form_error(agreement.author_name) }}
  <div class="field large-amount">
    <label class="label" for="amount">{% if is_payee %}{{ page.translate("payments-amount-received") }}{% else %}{{ page.translate("payments-amount-paid") }}{% endif %}</label>
    {{ forms::amount_input(amount, currency) }}
    {{ forms::field_error("amount") }}
    <p class="caption">{{ payment_rows::progress(own_balance, currency) }}</p>
  </div>
  <button class="button">{% if is_payee %}{{ page.translate("payments-record-submit") }}{% else %}{{ page.translate("payments-report-submit").with("author", agreement.author_name) }}{% endif %}</button>
  <p class="caption">{{ page.translate("payments-disclaimer") }}</p>
</form>
{% endblock %}
