{% if agreement.viewer_removed -%}
{% call ui::hero("neutral", "info", page.translate("receipt-removed-title")) -%}
<p>{{ page.translate("receipt-removed-text").with("author", agreement.author_name) }}</p>
{% if let Some(cancelled_at) = agreement.cancelled_at %}<p>{{ ui::cancellation(agreement, cancelled_at) }}</p>{% endif %}
{%- endcall %}
{%- else if let Some(cancelled_at) = agreement.cancelled_at -%}
{% call ui::hero("neutral", "slash", page.translate("receipt-cancelled-title")) -%}
<p>{{ ui::cancellation(agreement, cancelled_at) }}</p>
{%- endcall %}
{%- else if let Some(responded_at) = reader.responded_at -%}
{% if reader.status == ParticipantStatus::Confirmed -%}
{% call ui::hero("success", "check", page.translate("receipt-confirmed-title")) -%}
<p>{{ page.translate_html("receipt-confirmed-text").with_time("time", responded_at) }}</p>
{% if self.is_response_recent() %}<p>{{ page.translate("receipt-copy-sent") }}</p>{% endif %}
{%- endcall %}
{%- else -%}
{% call ui::hero("primary", "message", page.translate("receipt-declined-title")) -%}
<p>{{ page.translate_html("receipt-declined-text").with_time("time", responded_at).with("author", agreement.author_name) }}</p>
{% if self.is_response_recent() %}<p>{{ page.translate("receipt-copy-sent") }}</p>{% endif %}
{%- endcall %}
{%- endif %}
{%- else -%}
{% call ui::hero("pending", "edit", page.translate("receipt-revised-title")) -%}
<p>{{ page.translate("receipt-revised-text").with("author", agreement.author_name).with("version", agreement.version) }}</p>
{%- endcall %}
{%- endif %}
