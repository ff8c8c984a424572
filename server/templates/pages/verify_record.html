{% extends "pages/base.html" %}
{% import "pages/components/forms.html" as forms %}
{% import "pages/components/icons.html" as icons %}
{% import "pages/components/ui.html" as ui %}

{% block title %}{{ page.translate("verify-title") }}{% endblock %}

{% block content %}
{% match outcome %}
{% when Outcome::NotChecked %}
{% call ui::hero("primary", "shield", page.translate("verify-title")) %}
<p>{{ page.translate("verify-text") }}</p>
{% endcall %}
{% when Outcome::NotIssued %}
{% call ui::hero("danger", "x-circle", page.translate("verify-unknown-title")) %}
<p>{{ page.translate("verify-unknown-text") }}</p>
{% endcall %}
{% when Outcome::Issued(record) %}
{% call ui::hero("success", "check", page.translate("verify-genuine-title")) %}
<p>{{ page.translate_html("verify-genuine-text").with_time("time", record.issued_at).with("version", record.version) }}</p>
{% endcall %}
{% if record.is_revised %}{% call ui::banner("pending", "edit") %}{{ page.translate("verify-revised") }}{% endcall %}{% endif %}
{% if record.is_cancelled %}{% call ui::banner("pending", "slash") %}{{ page.translate("verify-cancelled") }}{% endcall %}{% endif %}
{% if record.is_deleted %}
{% call ui::banner("neutral", "info") %}{{ page.translate("verify-deleted") }}{% endcall %}
{% else if !record.is_revised && !record.is_cancelled %}
{% call ui::banner("success", "check-circle") %}{{ page.translate("verify-current") }}{% endcall %}
{% endif %}
{% endmatch %}

{% let is_first_file = matches!(self.outcome, Outcome::NotChecked) %}
<form class="stack" method="post" action="/verify-record" enctype="multipart/form-data">
  {{ forms::form_error() }}
  <div class="field">
    <label class="label" for="file">{% if is_first_file %}{{ page.translate("verify-file") }}{% else %}{{ page.translate("verify-another-file") }}{% endif %}</label>
    <input {{ forms::field_attributes("file") }} type="file" accept="application/pdf,.pdf" required>
    {{ forms::field_error("file") }}
    <p class="caption">{{ page.translate("verify-file-hint") }}</p>
  </div>
  <button class="button{% if !is_first_file %} secondary{% endif %}">{{ page.translate("verify-submit") }}</button>
</form>
{% endblock %}
