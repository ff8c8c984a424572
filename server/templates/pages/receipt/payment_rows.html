{# These macros read the template's `page`, `path` and `agreement`. #}

{# `balance` is the whole agreement's or one participant's. #}
{% macro progress(balance, currency) -%}
{{ page.translate("payments-paid-amount").with("amount", page.format_amount(balance.paid_minor, currency)) }}
{%- if balance.outstanding_minor > 0 && agreement.cancelled_at.is_none() %} · {{ page.translate("payments-outstanding-amount").with("amount", page.format_amount(balance.outstanding_minor, currency)) }}{% endif %}
{%- if balance.overpaid_minor > 0 %} · {{ page.translate("payments-overpaid-amount").with("amount", page.format_amount(balance.overpaid_minor, currency)) }}{% endif %}
{%- endmacro %}

{% macro payment_row(payment) -%}
<li class="section">
  <div>
    <div class="row">
      <strong>{{ page.format_amount_with_code(payment.amount_minor, payment.currency) }}</strong>
      {% match payment.status -%}
      {% when PaymentStatus::Claimed -%}
      <span class="chip pending">{% if payment.payer == Payer::Author %}{{ page.translate("payments-claimed-by-author").with("author", agreement.author_name) }}{% else %}{{ page.translate("payments-claimed") }}{% endif %}</span>
      {%- when PaymentStatus::Received -%}
      <span class="chip success">{{ page.translate("payments-received") }}</span>
      {%- when PaymentStatus::NotReceived -%}
      <span class="chip danger">{{ page.translate("payments-not-received") }}</span>
      {%- when PaymentStatus::Voided -%}
      <span class="chip neutral">{{ page.translate("payments-voided") }}</span>
      {%- endmatch %}
    </div>
    <p class="caption"><bdi>{% if payment.payer == Payer::Author %}{{ agreement.author_name }}{% else %}{{ payment.participant_name }}{% endif %}</bdi> · {{ page.format_short_time(payment.created_at) }}</p>
  </div>
  {% if !payment.next_statuses.is_empty() -%}
  <form class="small-buttons" method="post" action="{{ path }}">
    <input type="hidden" name="paymentId" value="{{ payment.id }}">
    {% for status in payment.next_statuses -%}
    {% match status -%}
    {% when PaymentStatus::Received -%}
    <button class="button soft" name="status" value="received">{{ page.translate("payments-mark-received") }}</button>
    {%- when PaymentStatus::NotReceived -%}
    <button class="button secondary" name="status" value="not_received">{{ page.translate("payments-not-received") }}</button>
    {%- when PaymentStatus::Voided -%}
    <button class="button secondary" name="status" value="voided">{% if payment.status == PaymentStatus::Claimed %}{{ page.translate("payments-withdraw") }}{% else %}{{ page.translate("payments-void") }}{% endif %}</button>
    {%- when PaymentStatus::Claimed -%}
    {% endmatch -%}
    {% endfor %}
  </form>
  {%- endif %}
</li>
{%- endmacro %}
