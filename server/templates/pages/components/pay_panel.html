{% import "pages/components/forms.html" as forms -%}
{% import "pages/components/icons.html" as icons -%}
{% import "pages/components/ui.html" as ui -%}
{% let feedback = view.feedback -%}
{% let options = view.agreement.payment_options -%}
<section class="section" id="pay">
  <h2 class="label">{{ self.format_heading() }}</h2>
  {% if let Some(balance) = view.agreement.balance && balance.version != view.agreement.version -%}
  <p class="caption">{{ page.translate("payments-balance-version").with("version", balance.version) }}</p>
  {%- endif %}
  {% if let Some(own_balance) = self.find_own_balance() && own_balance.claimed_minor > 0 -%}
  {% call ui::banner("pending", "clock") %}{{ page.translate("pay-awaiting-review").with("amount", page.format_amount(own_balance.claimed_minor, currency)).with("author", view.agreement.author_name) }}{% endcall %}
  {%- endif %}
  <form class="section" action="{{ path }}#pay">
    {% if !options.is_empty() -%}
    <div class="paying-now">
      <label for="amount">{{ page.translate("pay-amount") }}</label>
      {{ forms::amount_input(view.amount, currency) }}
    </div>
    {{ forms::field_error("amount") }}
    {# As the first button, this is also what Enter presses. #}
    <button class="text-button without-script">{{ page.translate("pay-update-amount") }}</button>
    <div class="pay-buttons{% if !is_primary %} compact{% endif %}">
      {% for option in options -%}
      {% let provider = option.provider.display_name() -%}
      {% match option.action -%}
      {% when PaymentAction::Open -%}
      {% let label = page.translate("pay-with").with("provider", provider) -%}
      <a class="button{% if !self.is_main_option(option) %} secondary{% endif %}" href="{{ option.web_url }}" target="_blank" rel="noreferrer" data-provider="{{ option.provider.key() }}"
        {%- if is_primary %}>{{ label }}{% else %} aria-label="{{ label }}">{{ provider }}{% endif %}{{ icons::icon("arrow-up-right") }}</a>
      {%- when PaymentAction::Copy -%}
      {% let label = page.translate("pay-copy").with("provider", provider) -%}
      <button class="button secondary needs-script" type="button" data-copy="{{ option.handle }}"
        {%- if is_primary %}>{{ icons::icon("copy") }}{{ label }}{% else %} aria-label="{{ label }}">{{ provider }}{{ icons::icon("copy") }}{% endif %}</button>
      {%- endmatch %}
      {%- endfor %}
    </div>
    {%- endif %}
    {% if self.can_report() -%}
    <button class="button secondary" formaction="{{ path }}/payment">{{ page.translate("pay-report") }}</button>
    {%- endif %}
  </form>
  {% if !options.is_empty() -%}
  <ul class="caption pay-notes">
    {% for option in options -%}
    {% let provider = option.provider.display_name() -%}
    <li>
      {{ provider }}: <strong class="selectable">{{ option.handle }}</strong>
      {% if let Some(key) = Self::get_instruction_key(option) %}· {{ page.translate(key).with("provider", provider).with("currency", currency.code()) }}{% endif %}
      {% if option.action == PaymentAction::Copy -%}
      <a href="{{ option.web_url }}" target="_blank" rel="noreferrer">{% if option.provider == PaymentProvider::Zelle %}{{ page.translate("pay-find-bank") }}{% else %}{{ page.translate("pay-open-site").with("provider", provider) }}{% endif %}</a>
      {%- endif %}
    </li>
    {%- endfor %}
  </ul>
  {%- endif %}
</section>
