{% macro removed(text) -%}
<del><span class="visually-hidden">{{ page.translate("changes-removed") }} </span>{{ text }}</del>
{%- endmacro -%}

{% macro added(text) -%}
<ins><span class="visually-hidden">{{ page.translate("changes-added") }} </span>{{ text }}</ins>
{%- endmacro -%}

{% macro text_change(label_key, segments) -%}
<div>
  <dt class="caption">{{ page.translate(label_key) }}</dt>
  <dd class="user-text" dir="auto">
    {%- for segment in segments -%}
    {%- match segment.kind -%}
    {%- when SegmentKind::Unchanged -%}{{ segment.text }}
    {%- when SegmentKind::Removed -%}{{ removed(segment.text) }}
    {%- when SegmentKind::Added -%}{{ added(segment.text) }}
    {%- endmatch -%}
    {%- endfor -%}
  </dd>
</div>
{%- endmacro -%}

<section class="section" id="changes">
  <h2 class="label">{{ page.translate("changes-heading").with("version", differences.base_version) }}</h2>
  <dl class="card">
    {% if let Some(segments) = differences.title %}{{ text_change("changes-title", segments) }}{% endif %}
    {% if let Some(segments) = differences.body %}{{ text_change("changes-body", segments) }}{% endif %}
    {% for change in differences.fields -%}
    {% let row = self.describe_change(change) -%}
    <div>
      <dt class="caption">{{ row.label }}</dt>
      <dd>
        {% if let Some(text) = row.before %}{{ removed(text) }}{% endif %}
        {% if let Some(text) = row.after %}{{ added(text) }}{% endif %}
      </dd>
    </div>
    {%- endfor %}
  </dl>
</section>
