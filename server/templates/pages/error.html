{% extends "pages/base.html" %}
{% import "pages/components/ui.html" as ui %}

{% block title %}{{ page.translate(title_key) }}{% endblock %}

{% block content %}
{% call ui::hero("primary", *icon, page.translate(title_key)) %}
<p>{{ page.translate(text_key) }}</p>
{% endcall %}
<a class="text-button" href="/">{{ page.translate("page-about-link") }}</a>
{% endblock %}
