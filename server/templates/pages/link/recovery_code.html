{% extends "pages/base.html" %}
{% import "pages/components/code_step.html" as code_step %}
{% import "pages/components/forms.html" as forms %}
{% import "pages/components/ui.html" as ui %}

{% block title %}{{ code_step::title() }}{% endblock %}

{% block content %}
{{ ui::back_link(flow.link.path, page.translate("recovery-back")) }}
{{ code_step::introduction(flow.email_step_path) }}
<form class="stack" method="post" action="{{ flow.email_step_path }}/code">
  {{ forms::form_error() }}
  {% if feedback.code() == Some(ErrorCode::NotAParticipant) -%}
  <a class="button" href="{{ flow.link.path }}#respond">{{ page.translate("recovery-respond") }}</a>
  {%- else -%}
  {% call code_step::controls(typed_code) -%}
  <button class="button" name="action" value="submit">{{ page.translate("recovery-submit") }}</button>
  {%- endcall %}
  {%- endif %}
</form>
{% endblock %}
