{% extends "email/layout.html" %}

{% block body %}
{% let card = content.card %}
{% if let Some(quote) = content.quote %}
<div class="rule" style="margin:0 0 20px;padding-left:14px;border-left:3px solid #E3E1DC">
  <div class="muted" style="color:#62646B;font-size:13px">{{ quote.label }}</div>
  <div dir="auto">{{ quote.value|linebreaksbr }}</div>
</div>
{% endif %}
<div class="card" style="padding:16px;border:1px solid #E3E1DC;border-radius:16px;background:#FFFFFF">
  <div dir="auto" style="font-size:17px;font-weight:600">{{ card.title }}</div>
  {% if let Some(body) = card.body %}
  <div dir="auto" style="margin-top:6px">{{ body|linebreaksbr }}</div>
  {% endif %}
  {% if !card.facts.is_empty() %}
  <div class="rule" style="margin-top:14px;padding-top:10px;border-top:1px solid #E3E1DC">
    {% for fact in card.facts %}
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="color:inherit;font-size:15px;line-height:21px">
      <tr>
        <td class="muted" valign="top" style="min-width:64px;padding:4px 12px 2px 0;color:#62646B">{{ fact.label }}</td>
        <td align="right" valign="top" style="min-width:104px;padding:4px 0 2px;font-weight:600">{{ fact.value }}</td>
      </tr>
    </table>
    {% endfor %}
  </div>
  {% endif %}
  {% if !card.people.is_empty() %}
  <div class="rule" style="margin-top:14px;padding-top:2px;border-top:1px solid #E3E1DC">
    {% for person in card.people %}
    <div style="margin-top:12px;font-size:13px;line-height:19px">
      <div style="font-size:15px;line-height:21px;font-weight:600">{{ person.name }}</div>
      {% if let Some(email) = person.email %}<div class="muted" style="color:#62646B">{{ email }}</div>{% endif %}
      {% match person.tone %}
      {% when Tone::Confirmed %}<div class="confirmed" style="color:#116B45">{{ person.status }}</div>
      {% when Tone::Declined %}<div class="declined" style="color:#B3261E">{{ person.status }}</div>
      {% when Tone::Neutral %}<div class="muted" style="color:#62646B">{{ person.status }}</div>
      {% endmatch %}
    </div>
    {% endfor %}
  </div>
  {% endif %}
  {% for hash in card.hashes %}
  <div class="rule" style="margin-top:14px;padding-top:12px;border-top:1px solid #E3E1DC;font-size:13px;line-height:19px">
    <div class="muted" style="color:#62646B">{{ hash.label }}</div>
    <div style="font-family:ui-monospace,Menlo,Consolas,monospace;font-size:12px;word-break:break-all">{{ hash.value }}</div>
  </div>
  {% endfor %}
</div>
{% if let Some(link) = content.link %}
<a class="button" href="{{ link.url }}" style="display:block;margin-top:20px;padding:15px 16px;border-radius:16px;background:#1D3461;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ link.label }}</a>
{% endif %}
{% endblock %}

{% block footer -%}
{% if let Some(note) = content.link_note %}{{ note }}<br><br>{% endif %}
{{ content.disclaimer }}
{%- if let Some(link) = content.unsubscribe_link %}
<br><br><a class="muted" href="{{ link.url }}" style="color:#62646B">{{ link.label }}</a>
{%- endif %}
{%- endblock %}
