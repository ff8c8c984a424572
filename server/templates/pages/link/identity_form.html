{% match code_progress -%}
{% when CodeProgress::Requested -%}
{% call ui::banner("primary", "mail") %}{{ page.translate("link-code-requested").with("email", form.email) }} <a href="{{ path }}/code">{{ page.translate("link-enter-code") }}</a>{% endcall %}
{%- when CodeProgress::Lost -%}
<div class="banner pending" role="alert" tabindex="-1" autofocus>{{ icons::icon("info") }}<p>{{ page.translate("link-code-lost") }}</p></div>
{%- when CodeProgress::NotRequested -%}
{% endmatch %}
<form class="stack" id="respond" method="post" action="{{ path }}" novalidate>
  <input type="hidden" name="contentHash" value="{{ agreement.content_hash.as_deref().unwrap_or_default() }}">
  {% if self.asks_which_participant() -%}
  {% let is_missing = feedback.find_field_message(page, "participantId").is_some() -%}
  <fieldset class="field">
    <legend class="label">{{ page.translate("link-which-one") }}</legend>
    <div class="choices">
      {% for choice in choices -%}
      <label>
        <input type="radio" name="participantId" value="{{ choice.id }}" data-name="{{ choice.name }}" required
          {%- if form.participant_id == Some(choice.id.clone()) %} checked{% endif %}
          {%- if is_missing && loop.first %} aria-describedby="participantId-error" autofocus{% endif %}>
        <span class="row"><bdi>{{ choice.name }}</bdi>{% if let Some(hint) = choice.email_hint %} <span class="caption">{{ hint }}</span>{% endif %}</span>
      </label>
      {%- endfor %}
    </div>
    {{ forms::field_error("participantId") }}
    {% if choices.len() < agreement.participants.len() -%}
    <p class="caption">{{ page.translate("link-name-missing").with("author", agreement.author_name) }}</p>
    {%- endif %}
  </fieldset>
  {%- else -%}
  <input type="hidden" name="participantId" value="{{ choices[0].id }}">
  {%- endif %}
  <div class="field">
    <label class="label" for="name">{{ page.translate("form-name") }}</label>
    <input {{ forms::field_attributes("name") }} value="{{ form.name }}" dir="auto" autocomplete="name" autocapitalize="words" required>
    {{ forms::field_error("name") }}
  </div>
  {% call forms::email_field(form.email) -%}
  <p class="caption">
    {% if reader.is_none() && !self.asks_which_participant() && let Some(hint) = choices[0].email_hint -%}
    {{ page.translate("link-email-hint").with("hint", hint) }}
    {% endif -%}
    {{ page.translate("link-code-hint") }}
  </p>
  {%- endcall %}
  <button class="button">{{ page.translate("form-send-code") }}</button>
</form>
