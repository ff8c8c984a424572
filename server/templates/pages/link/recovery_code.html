{% extends "pages/base.html" %}
{% import "pages/components/forms.html" as forms %}
{% import "pages/components/ui.html" as ui %}

{% block title %}{{ page.translate("form-code-title") }}{% endblock %}

{% block content %}
{{ ui::back_link(link_path, page.translate("recovery-back")) }}
{{ forms::code_introduction(path) }}
<form class="stack" method="post" action="{{ path }}/code">
  {{ forms::form_error() }}
  {% if feedback.code() == Some(ErrorCode::NotAParticipant) -%}
  <a class="button" href="{{ link_path }}#respond">{{ page.translate("recovery-respond") }}</a>
  {%- else -%}
  {{ forms::code_field(typed_code) }}
  <div class="section">
    {% if !feedback.needs_new_code() -%}
    <button class="button" name="action" value="submit">{{ page.translate("recovery-submit") }}</button>
    {%- endif %}
    {{ forms::resend_button() }}
  </div>
  {%- endif %}
</form>
{% endblock %}
