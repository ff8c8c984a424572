{% extends "pages/base.html" %}
{% import "pages/components/forms.html" as forms %}
{% import "pages/components/ui.html" as ui %}

{% block title %}{% if flow.destination == Destination::Payment %}{{ page.translate("recovery-payment-title") }}{% else %}{{ page.translate("recovery-receipt-title") }}{% endif %}{% endblock %}

{% block content %}
{{ ui::back_link(flow.link.path, page.translate("recovery-back")) }}
<div class="heading">
  {% if flow.destination == Destination::Payment -%}
  <h1>{{ page.translate("recovery-payment-title") }}</h1>
  <p class="muted">{{ page.translate("recovery-payment-text") }} <a href="{{ flow.link.path }}#respond">{{ page.translate("recovery-respond-first") }}</a></p>
  {%- else -%}
  <h1>{{ page.translate("recovery-receipt-title") }}</h1>
  <p class="muted">{{ page.translate("recovery-receipt-text") }}</p>
  {%- endif %}
</div>
<form class="stack" method="post" novalidate>
  <input type="hidden" name="amount" value="{{ form.amount }}">
  {{ forms::form_error() }}
  {% call forms::email_field(form.email) %}<p class="caption">{{ page.translate("recovery-email-hint") }}</p>{% endcall %}
  <button class="button">{{ page.translate("form-send-code") }}</button>
</form>
{% endblock %}
