<div class="card">
  <section class="section">
    <h2>{{ page.translate("deletion-removed-title") }}</h2>
    <p class="muted">{{ page.translate("deletion-removed-text") }}</p>
  </section>
  <section class="section">
    <h2>{{ page.translate("deletion-kept-title") }}</h2>
    <p class="muted">{{ page.translate("deletion-kept-text") }}</p>
  </section>
</div>
