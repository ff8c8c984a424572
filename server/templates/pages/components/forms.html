{# These macros read the template's `page` and `feedback`; those of the code step also `verification`. #}
{% import "pages/components/icons.html" as icons %}

{# The focus scrolls a refusal into view and has it read aloud. #}
{% macro form_error(author = "") -%}
{% if let Some(message) = feedback.find_form_message(page, author) -%}
<div class="banner danger" role="alert" tabindex="-1" autofocus>{{ icons::icon("alert") }}<p>{{ message }}</p></div>
{%- endif %}
{%- endmacro %}

{% macro field_attributes(field) -%}
id="{{ field }}" name="{{ field }}"
{%- if feedback.find_field_message(page, field).is_some() %} aria-invalid="true" aria-describedby="{{ field }}-error" autofocus{% endif %}
{%- endmacro %}

{% macro field_error(field) -%}
{% if let Some(message) = feedback.find_field_message(page, field) -%}
<p class="field-error" id="{{ field }}-error">{{ message }}</p>
{%- endif %}
{%- endmacro %}

{% macro email_field(value) -%}
<div class="field">
  <label class="label" for="email">{{ page.translate("form-email") }}</label>
  <input {{ field_attributes("email") }} type="email" value="{{ value }}" placeholder="{{ page.translate("form-email-placeholder") }}" autocomplete="email" autocapitalize="none" spellcheck="false" required>
  {{ field_error("email") }}
  {{ caller() }}
</div>
{%- endmacro %}

{% macro amount_input(value, currency) -%}
<div class="amount-input">
  <input {{ field_attributes("amount") }} value="{{ value }}" placeholder="{{ crate::money::format_plain_amount(0, currency.clone()) }}" inputmode="decimal" autocomplete="off" maxlength="40">
  <span>{{ currency }}</span>
</div>
{%- endmacro %}

{# Enter presses a form's first button, and nothing if that one is disabled. #}
{% macro ignore_enter_key() -%}
<button class="visually-hidden" disabled aria-hidden="true"></button>
{%- endmacro %}

{% macro code_recipient(change_url) -%}
<p class="muted">
  {% match verification.delivery -%}
  {% when Delivery::Sent %}{{ page.translate("form-code-sent") }}
  {% when Delivery::Resent %}{{ page.translate("form-code-resent") }}
  {% when Delivery::Skipped %}{{ page.translate("form-code-already-sent") }}
  {% endmatch -%}
  <strong>{{ verification.email }}</strong>.
  <a href="{{ change_url }}">{{ page.translate("form-change-email") }}</a>
</p>
{%- endmacro %}

{% macro code_introduction(change_url) -%}
<div class="heading">
  <h1>{{ page.translate("form-code-title") }}</h1>
  {{ code_recipient(change_url) }}
</div>
{%- endmacro %}

{% macro code_field(value, takes_focus = true) -%}
<div class="field">
  <input type="hidden" name="verification" value="{{ verification.encode() }}">
  <label class="label" for="verificationCode">{{ page.translate("form-code") }}</label>
  <input {{ field_attributes("verificationCode") }} class="code-input" value="{% if !feedback.needs_new_code() %}{{ value }}{% endif %}" placeholder="······" inputmode="numeric" autocomplete="one-time-code" required
    {%- if takes_focus && feedback.code().is_none() %} autofocus{% endif %}>
  {{ field_error("verificationCode") }}
</div>
{%- endmacro %}

{% macro resend_button() -%}
<button class="{% if feedback.needs_new_code() %}button{% else %}text-button{% endif %}" name="action" value="resend" formnovalidate data-delay="{{ verification.count_seconds_until_resend(page) }}" data-countdown="{{ page.translate("form-resend-countdown").with("seconds", "#") }}">{{ page.translate("form-resend") }}</button>
{%- endmacro %}
