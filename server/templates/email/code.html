{% extends "email/layout.html" %}

{% block body %}
<div class="card" style="padding:24px 16px;border:1px solid #E3E1DC;border-radius:16px;background:#FFFFFF;font-size:36px;line-height:44px;font-weight:700;font-variant-numeric:tabular-nums;letter-spacing:8px;text-align:center">{{ content.code }}</div>
{% endblock %}

{% block footer %}{{ content.footer }}{% endblock %}
