{% extends "pages/base.html" %}
{% import "pages/components/code_step.html" as code_step %}
{% import "pages/components/forms.html" as forms %}

{% block title %}{{ page.translate("deletion-title") }}{% endblock %}

{% block content %}
{{ code_step::introduction("/account/delete") }}
<form class="stack" method="post" action="/account/delete/code">
  {{ code_step::ignore_enter_key() }}
  {{ forms::form_error() }}
  {% call code_step::controls(typed_code) -%}
  <button class="button destructive" name="action" value="submit">{{ page.translate("deletion-submit") }}</button>
  {%- endcall %}
</form>
{% include "pages/account/consequences.html" %}
{% endblock %}
