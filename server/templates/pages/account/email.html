{% extends "pages/base.html" %}
{% import "pages/components/forms.html" as forms %}

{% block title %}{{ page.translate("deletion-title") }}{% endblock %}

{% block content %}
<div class="heading">
  <h1>{{ page.translate("deletion-title") }}</h1>
  <p class="muted">{{ page.translate("deletion-text") }}</p>
</div>
{% include "pages/account/consequences.html" %}
<form class="stack" method="post" action="/account/delete" novalidate>
  {{ forms::form_error() }}
  {% call forms::email_field(email) %}<p class="caption">{{ page.translate("deletion-email-hint") }}</p>{% endcall %}
  <button class="button">{{ page.translate("form-send-code") }}</button>
</form>
{% endblock %}
