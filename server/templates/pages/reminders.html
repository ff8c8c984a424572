{% extends "pages/base.html" %}
{% import "pages/components/ui.html" as ui %}

{% block title %}{{ page.translate("reminders-title") }}{% endblock %}

{% block content %}
{% if is_enabled %}
{% call ui::hero("primary", "clock", page.translate("reminders-on-title")) %}
<p>{{ page.translate("reminders-on-text") }}</p>
{% endcall %}
<form class="stack" method="post" action="/reminders/{{ token }}">
  <button class="button">{{ page.translate("reminders-turn-off") }}</button>
</form>
{% else %}
{% call ui::hero("primary", "check", page.translate("reminders-off-title")) %}
<p>{{ page.translate("reminders-off-text") }}</p>
{% endcall %}
<form class="stack" method="post" action="/reminders/{{ token }}/enable">
  <button class="button secondary">{{ page.translate("reminders-turn-on") }}</button>
</form>
{% endif %}
{% endblock %}
