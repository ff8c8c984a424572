{% import "pages/components/icons.html" as icons -%}
<div class="card">
  <p class="user-text" dir="auto">{{ terms.body }}</p>
  {% if terms.amount_minor.is_some() || terms.due_date.is_some() -%}
  <dl class="figures">
    {% if let Some(amount_minor) = terms.amount_minor && let Some(currency) = terms.currency -%}
    <div>
      <dt>{{ page.translate(self.get_amount_label_key()).with("author", terms.author_name) }}</dt>
      <dd class="amount">{{ page.format_amount(&self.get_displayed_amount(), currency) }} <small>{{ currency }}</small></dd>
      {% if self.is_share_displayed() -%}
      <dd class="caption">{{ page.translate("terms-share-of").with("total", page.format_amount_with_code(amount_minor, currency)) }}</dd>
      {%- endif %}
    </div>
    {%- endif %}
    {% if let Some(due_date) = terms.due_date -%}
    <div>
      <dt>{{ page.translate("terms-due") }}</dt>
      <dd class="due-date">{{ page.format_date(due_date) }}</dd>
    </div>
    {%- endif %}
  </dl>
  {%- endif %}
  {% if terms.participants.len() > 1 && let Some(currency) = terms.currency -%}
  <dl class="facts">
    {% for participant in terms.participants -%}
    <div><dt><bdi>{{ participant.name }}</bdi></dt><dd>{{ page.format_amount(&participant.allocation_minor.unwrap_or(0), currency) }}</dd></div>
    {%- endfor %}
  </dl>
  {%- endif %}
  {% if shows_handles && terms.handles.iter().next().is_some() -%}
  <dl class="facts">
    {% for (provider, handle) in terms.handles.iter() -%}
    <div><dt>{{ provider.display_name() }}</dt><dd>{{ handle }}</dd></div>
    {%- endfor %}
  </dl>
  {%- endif %}
  {% if !attachments.is_empty() -%}
  <ul class="attachments" aria-label="{{ page.translate("terms-attachments") }}">
    {% for image in self.list_attachments(AttachmentKind::Image) -%}
    <li><a href="{{ image.url }}"><img src="{{ image.url }}?size=thumbnail" alt="{{ image.file_name }}" width="96" height="96" loading="lazy"></a></li>
    {%- endfor %}
    {% for document in self.list_attachments(AttachmentKind::Pdf) -%}
    <li class="document"><a class="link-row" href="{{ document.url }}">{{ icons::icon("file") }}<bdi>{{ document.file_name }}</bdi><span class="caption">{{ self::format_file_size(document.size_bytes.clone()) }}</span></a></li>
    {%- endfor %}
  </ul>
  {%- endif %}
</div>
