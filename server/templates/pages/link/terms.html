{% extends "pages/base.html" %}
{% import "pages/components/forms.html" as forms %}
{% import "pages/components/icons.html" as icons %}
{% import "pages/components/ui.html" as ui %}

{# Link previews read the head, which therefore names the author and nothing of the terms. #}
{% block title %}{{ page.translate(self.get_introduction_key()).with("author", agreement.author_name) }}{% endblock %}
{% block preview -%}
<meta property="og:title" content="{{ page.translate(self.get_introduction_key()).with("author", agreement.author_name) }}">
{%- endblock %}
{% block extra_styles %}{% endblock %}
{% block layout %}wide{% endblock %}

{% block content %}
<div class="heading">
  <p class="muted">{{ page.translate(self.get_introduction_key()).with("author", agreement.author_name) }}</p>
  <h1 dir="auto">{{ agreement.title }}</h1>
</div>
<div class="columns">
  <div class="stack">
    {% if let Some(cancelled_at) = agreement.cancelled_at -%}
    {% call ui::banner("neutral", "slash") %}{{ ui::cancellation(agreement, cancelled_at) }}{% endcall %}
    {%- else if agreement.status == AgreementStatus::Confirmed && let Some(confirmed) = agreement.confirmed_version && let Some(confirmed_at) = confirmed.confirmed_at -%}
    {% call ui::banner("success", "check-circle") %}{{ page.translate_html("link-all-confirmed").with_time("time", confirmed_at) }}{% endcall %}
    {%- else if changes.is_some() && !choices.is_empty() -%}
    {% call ui::banner("pending", "edit") %}{{ page.translate("link-revised").with("author", agreement.author_name).with("version", agreement.version) }}{% endcall %}
    {%- endif %}
    {{ ui::author_deleted_banner(agreement) }}
    {% if let Some(changes) = changes %}{{ changes }}{% endif %}
    {{ terms_card }}
    {% if self.shows_parties() %}{{ parties }}{% endif %}
  </div>
  <div class="stack">
    {{ forms::form_error(agreement.author_name) }}
    {% if !choices.is_empty() %}{% include "pages/link/identity_form.html" %}{% endif %}
    {% if let Some(reader) = reader -%}
    <div class="section">
      <a class="button{% if !choices.is_empty() %} secondary{% endif %}" href="{{ path }}/receipt">{{ page.translate("link-open-receipt") }}</a>
      <form class="section" method="post" action="{{ path }}/forget">
        <button class="text-button">{{ page.translate("link-forget").with("name", reader.name) }}</button>
      </form>
    </div>
    {%- else -%}
    <a class="{% if choices.is_empty() %}button secondary{% else %}text-button{% endif %}" href="{{ path }}/receipt">{{ page.translate("link-already-responded") }}</a>
    {%- endif %}
    {% if let Some(pay_panel) = pay_panel %}{{ pay_panel }}{% endif %}
  </div>
</div>
{% endblock %}
