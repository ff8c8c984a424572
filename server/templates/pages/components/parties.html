{% import "pages/components/icons.html" as icons -%}
{% import "pages/components/ui.html" as ui -%}
<section class="card">
  <div>
    <div class="row">
      <h2 dir="auto">{{ title }}</h2>
      {% if self.is_group() -%}
      {{ ui::status_chip(status, " · {}/{}"|format(self.count_confirmations(), participants.len())) }}
      {%- else -%}
      {{ ui::status_chip(status) }}
      {%- endif %}
    </div>
    <ul class="parties">
      <li class="confirmed">
        {{ icons::icon("check-circle") }}
        <div>
          <p class="row"><bdi>{{ version.terms.author_name }}</bdi> <span class="caption"><span class="visually-hidden">{{ page.translate("parties-confirmed") }} </span>{{ page.format_short_time(version.created_at) }}</span></p>
          {% if let Some(email) = author_email %}<p class="caption">{{ email }}</p>{% endif %}
        </div>
      </li>
      {% for participant in participants -%}
      {% match participant.status -%}
      {% when ParticipantStatus::Confirmed %}<li class="confirmed">{{ icons::icon("check-circle") }}
      {% when ParticipantStatus::Declined %}<li class="declined">{{ icons::icon("x-circle") }}
      {% when ParticipantStatus::Invited %}<li>{{ icons::icon("clock") }}
      {% endmatch -%}
        <div>
          <p class="row">
            <bdi>{{ participant.name }}</bdi>
            <span class="caption">
              {%- match participant.status -%}
              {% when ParticipantStatus::Confirmed %}<span class="visually-hidden">{{ page.translate("parties-confirmed") }} </span>
              {%- when ParticipantStatus::Declined %}{{ page.translate("parties-declined") }} ·{{ " " }}
              {%- when ParticipantStatus::Invited %}{{ page.translate("status-invited") }}
              {%- endmatch -%}
              {% if let Some(responded_at) = participant.responded_at %}{{ page.format_short_time(responded_at) }}{% endif -%}
            </span>
          </p>
          {% if let Some(email) = participant.verified_email %}<p class="caption">{{ email }}</p>{% endif %}
          {%- if participant.deleted %}<p class="caption">{{ page.translate("parties-deleted") }}</p>{% endif %}
          {%- if let Some(name) = participant.typed_name %}<p class="caption">{{ page.translate("parties-typed-name").with("name", name) }}</p>{% endif %}
          {%- if let Some(reason) = participant.decline_reason %}<blockquote class="user-text" dir="auto">{{ reason }}</blockquote>{% endif %}
        </div>
      </li>
      {%- endfor %}
    </ul>
  </div>
  <div class="row fingerprint">
    <span class="caption">{% if version.number > 1 %}{{ page.translate("page-version").with("version", version.number) }} · {% endif %}{{ page.translate("parties-fingerprint") }}</span>
    <button class="needs-script" type="button" data-copy="{{ version.content_hash }}"><span class="visually-hidden">{{ page.translate("parties-copy-fingerprint") }} </span><code>{{ self.format_fingerprint() }}</code>{{ icons::icon("copy") }}</button>
    <noscript><code class="selectable">{{ version.content_hash }}</code></noscript>
  </div>
</section>
