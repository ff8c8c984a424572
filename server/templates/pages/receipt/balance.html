<section class="section" id="payments">
  <h2 class="label">{{ page.translate("payments-heading") }}</h2>
  {% if let Some(balance) = agreement.balance -%}
  {% let currency = balance.currency -%}
  <div class="card">
    <div class="section">
      <div class="row">
        <p class="amount">{{ page.format_amount(balance.total_minor, currency) }} <small>{{ currency }}</small></p>
        {% if agreement.paid %}<span class="chip success">{{ page.translate("payments-paid") }}</span>{% endif %}
      </div>
      <progress max="{{ balance.total_minor }}" value="{{ balance.total_minor - balance.outstanding_minor }}" aria-labelledby="balance-summary"></progress>
      <p class="caption" id="balance-summary">{{ payment_rows::progress(balance, currency) }}</p>
      {% if balance.version != agreement.version -%}
      <p class="caption">{{ page.translate("payments-balance-version").with("version", balance.version) }}</p>
      {%- endif %}
    </div>
    {% if balance.participants.len() > 1 -%}
    <dl class="section">
      {% for participant in balance.participants -%}
      <div><dt><bdi>{{ participant.name }}</bdi></dt><dd class="caption">{{ payment_rows::progress(participant, currency) }}</dd></div>
      {%- endfor %}
    </dl>
    {%- endif %}
  </div>
  {%- endif %}
  {% if !agreement.payments.is_empty() -%}
  <ul class="card">
    {% for payment in agreement.payments.iter().rev() %}{{ payment_rows::payment_row(payment) }}{% endfor %}
  </ul>
  {%- endif %}
  {% if self.can_record_payment() -%}
  <form class="section" method="post" action="{{ path }}">
    <input type="hidden" name="mutationId" value="{{ mutation_id }}">
    <a class="button secondary" href="{{ path }}/payment">{{ page.translate("payments-record") }}</a>
    {% if !agreement.paid %}<button class="button secondary">{{ page.translate("payments-mark-paid") }}</button>{% endif %}
  </form>
  {%- endif %}
  <p class="caption">{{ page.translate("payments-disclaimer") }}</p>
</section>
