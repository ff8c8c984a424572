{% extends "pages/base.html" %}
{% import "pages/components/code_step.html" as code_step %}
{% import "pages/components/forms.html" as forms %}
{% import "pages/components/ui.html" as ui %}

{% macro current_terms() -%}
<div class="stack">
  {% if let Some(changes) = changes %}{{ changes }}{% endif %}
  <section class="section">
    <p class="label">{{ page.translate("response-terms").with("author", agreement.author_name) }}</p>
    <h2 class="subheading" dir="auto">{{ agreement.title }}</h2>
    {{ terms_card }}
  </section>
</div>
{%- endmacro %}

{% block title %}{{ code_step::title() }}{% endblock %}
{% block layout %}wide{% endblock %}

{% block content %}
{% if was_revised -%}
<div class="heading" role="alert">
  <h1>{{ page.translate("response-revised-title") }}</h1>
  <p class="muted">{{ page.translate("response-revised-text").with("author", agreement.author_name) }}</p>
</div>
{%- else -%}
{{ code_step::introduction("{}#respond"|format(path)) }}
{%- endif %}
<div class="columns">
  {# Changed terms come before the buttons, so that nobody confirms without passing them. #}
  {% if was_revised %}{{ current_terms() }}{% endif %}
  <form class="stack" method="post" action="{{ path }}/code">
    {{ code_step::ignore_enter_key() }}
    <input type="hidden" name="contentHash" value="{{ agreement.content_hash.as_deref().unwrap_or_default() }}">
    <input type="hidden" name="timeZone">
    {% if feedback.code() != Some(ErrorCode::ContentHashMismatch) %}{{ forms::form_error(agreement.author_name) }}{% endif %}
    {% if was_revised %}{{ code_step::recipient("{}#respond"|format(path)) }}{% endif %}
    {% if verification.needs_new_code(feedback) -%}
    <input type="hidden" name="declineReason" value="{{ form.decline_reason }}">
    {%- endif %}
    {% call code_step::controls(form.verification_code, !was_revised) -%}
    <button class="button" name="action" value="confirm">{{ page.translate("response-confirm").with("name", participant.name) }}</button>
    {% if participant.status != ParticipantStatus::Declined -%}
    <details{% if form.is_declining() %} open{% endif %}>
      <summary class="button secondary">{{ page.translate("response-decline-or-change") }}</summary>
      <div class="stack">
        <div class="field">
          <label class="label" for="declineReason">{{ page.translate("response-reason") }}</label>
          <textarea {{ forms::field_attributes("declineReason") }} rows="3" dir="auto">{{ form.decline_reason }}</textarea>
          {{ forms::field_error("declineReason") }}
          <p class="caption">{{ page.translate("response-reason-hint").with("author", agreement.author_name) }}</p>
        </div>
        <button class="button destructive" name="action" value="decline">{{ page.translate("response-decline").with("name", participant.name) }}</button>
      </div>
    </details>
    {%- endif %}
    {%- endcall %}
  </form>
  {% if !was_revised %}{{ current_terms() }}{% endif %}
</div>
{% endblock %}
