{# These macros read the template's `page`, `feedback` and `verification`. #}
{% import "pages/components/forms.html" as forms %}

{# Enter presses a form's first button, and nothing if that one is disabled. #}
{% macro ignore_enter_key() -%}
<button class="visually-hidden" disabled aria-hidden="true"></button>
{%- endmacro %}

{% macro title() -%}
{% if verification.delivery == Delivery::Postponed %}{{ page.translate("form-code-postponed-title") }}{% else %}{{ page.translate("form-code-title") }}{% endif %}
{%- endmacro %}

{% macro recipient(change_url) -%}
<p class="muted">
  {% match verification.delivery -%}
  {% when Delivery::Sent %}{{ page.translate("form-code-sent") }}
  {% when Delivery::Resent %}{{ page.translate("form-code-resent") }}
  {% when Delivery::Skipped %}{{ page.translate("form-code-already-sent") }}
  {% when Delivery::Postponed %}{{ page.translate("form-code-postponed") }}
  {% endmatch -%}
  <strong>{{ verification.email }}</strong>.
  <a href="{{ change_url }}">{{ page.translate("form-change-email") }}</a>
</p>
{%- endmacro %}

{% macro introduction(change_url) -%}
<div class="heading">
  <h1>{{ title() }}</h1>
  {{ recipient(change_url) }}
</div>
{%- endmacro %}

{# The caller's body holds the buttons that submit the code. #}
{% macro controls(typed_code, takes_focus = true) -%}
{% let needs_new_code = verification.needs_new_code(feedback) -%}
{% let delay_seconds = verification.count_seconds_until_resend(page) -%}
<input type="hidden" name="verification" value="{{ verification.encode() }}">
{% if verification.delivery != Delivery::Postponed -%}
<div class="field">
  <label class="label" for="verificationCode">{{ page.translate("form-code") }}</label>
  <input {{ forms::field_attributes("verificationCode") }} class="code-input" value="{% if !needs_new_code %}{{ typed_code }}{% endif %}" placeholder="······" inputmode="numeric" autocomplete="one-time-code" required
    {%- if takes_focus && feedback.code().is_none() %} autofocus{% endif %}>
  {{ forms::field_error("verificationCode") }}
</div>
{%- endif %}
<div class="section">
  {% if !needs_new_code %}{{ caller() }}{% endif %}
  <button class="{% if needs_new_code %}button{% else %}text-button{% endif %}" name="action" value="resend" formnovalidate data-delay="{{ delay_seconds }}" data-countdown="{{ page.translate("form-resend-countdown").with("seconds", "#") }}">{{ page.translate("form-resend") }}</button>
  {% if needs_new_code && delay_seconds > 0 -%}
  <p class="caption centered without-script">{{ page.translate("form-resend-delay").with("seconds", delay_seconds) }}</p>
  {%- endif %}
</div>
{%- endmacro %}
