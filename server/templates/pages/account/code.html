{% extends "pages/base.html" %}
{% import "pages/components/forms.html" as forms %}

{% block title %}{{ page.translate("deletion-title") }}{% endblock %}

{% block content %}
{{ forms::code_introduction("/account/delete") }}
<form class="stack" method="post" action="/account/delete/code">
  {{ forms::ignore_enter_key() }}
  {{ forms::form_error() }}
  {{ forms::code_field(typed_code) }}
  <div class="section">
    {% if !feedback.needs_new_code() -%}
    <button class="button destructive" name="action" value="submit">{{ page.translate("deletion-submit") }}</button>
    {%- endif %}
    {{ forms::resend_button() }}
  </div>
</form>
{% include "pages/account/consequences.html" %}
{% endblock %}
