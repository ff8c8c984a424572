{% extends "pages/base.html" %}
{% import "pages/components/ui.html" as ui %}

{% block title %}{{ page.translate("deletion-done-title") }}{% endblock %}

{% block content %}
{% call ui::hero("primary", "check", page.translate("deletion-done-title")) %}
<p>{{ page.translate("deletion-done-text") }}</p>
{% endcall %}
{% endblock %}
