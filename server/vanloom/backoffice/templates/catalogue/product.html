{% extends "staff_page.html" %}
{% import "catalogue/components.html" as products %}
{% block title %}{{ item.name }}{% endblock %}
{% block content %}
{% set product_path = root ~ "/catalogue/" ~ item.sku %}
{{ ui.heading(item.name, item.sku ~ " · " ~ item.manufacturer, "/catalogue", "Back to the catalogue") }}
<div class="columns">
  <div class="stack">
    {% include "catalogue/price_form.html" %}
    <section class="card long stack tight">
      <h2>Figures</h2>
      <p class="muted">Plans are sized from these. Check the unverified ones against the maker’s manual.</p>
      {% set figures = dict(
        item.specifications.model_dump(exclude_none=true),
        **item.model_dump(include=["name", "sku", "tiers", "pack_quantity", "weight_kg", "required_skus"])
      ) %}
      <dl class="figures">
        {% for name, value in figures.items() if value != [] %}
        <div>
          <dt>{{ name | identifier }} {% if name in item.unverified_fields %}<span class="badge warning">Unverified</span>{% endif %}</dt>
          <dd>{{ value if name in ("name", "sku") else value | join(", ") if name == "requiredSkus" else value | figure }}</dd>
        </div>
        {% endfor %}
      </dl>
    </section>
  </div>
  <div class="stack">
    <section class="card stack">
      <h2>Photo</h2>
      {{ products.picture(item, "tile photo") }}
      <form method="post" action="{{ product_path }}/photo" enctype="multipart/form-data" class="stack">
        {{ ui.csrf_field() }}
        {{ ui.field("photo", "JPEG, PNG or WebP, up to " ~ max_upload_mb ~ " MB", type="file", accept="image/jpeg,image/png,image/webp", required="") }}
        <button class="button">Upload photo</button>
      </form>
      {% if item.image_url %}
      <form method="post" action="{{ product_path }}/photo/remove" class="stack">
        {{ ui.csrf_field() }}
        <button class="button plain danger">Remove photo</button>
      </form>
      {% endif %}
    </section>
    {{ ui.history_card(history) }}
  </div>
</div>
{% endblock %}
