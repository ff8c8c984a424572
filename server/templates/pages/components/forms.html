{# These macros read the template's `page` and `feedback`. #}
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
