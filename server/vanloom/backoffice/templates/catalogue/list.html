{% extends "staff_page.html" %}
{% import "catalogue/components.html" as products %}
{% block title %}Catalogue{% endblock %}
{% block content %}
<div class="row spread wrap">
  <div>
    <h1>Catalogue</h1>
    <p class="muted">{{ match_count }} {{ "product" if match_count == 1 else "products" }}</p>
  </div>
  <form class="toolbar" role="search">
    <input type="hidden" name="show" value="{{ show }}">
    {{ ui.search_field("Search products", "Name, SKU or maker", search) }}
    <select name="category" aria-label="Category">
      <option value="">All categories</option>
      {% for value in categories %}
      <option value="{{ value }}" {{ "selected" if value == category }}>{{ value | identifier }}</option>
      {% endfor %}
    </select>
    <button class="button">Search</button>
  </form>
</div>
{{ ui.filter_chips("show", show, {"all": "All", "low-stock": "Low stock", "unverified": "Unverified", "no-photo": "No photo"}) }}
{% if page.rows %}
<div class="card flush">
  <table class="records collapsible">
    <thead><tr><th>Product</th><th>Figures</th><th>Stock</th><th class="end">Price</th></tr></thead>
    <tbody>
      {% for item in page.rows %}
      <tr>
        <td class="full-width">
          <div class="row">
            {{ products.picture(item, "tile") }}
            <div>
              <a class="row-link" href="{{ root }}/catalogue/{{ item.sku }}">{{ item.name }}</a>
              <p class="caption">{{ item.sku }} · {{ item.category | identifier }}</p>
            </div>
          </div>
        </td>
        <td class="wide-only">
          {% if item.unverified_fields %}
          <span class="badge warning">{{ item.unverified_fields | length }} unverified</span>
          {% else %}
          <span class="badge success">Verified</span>
          {% endif %}
        </td>
        <td class="no-wrap">
          {% if item.stock == 0 %}
          <span class="badge error">Out of stock</span>
          {% elif item.stock <= low_stock_threshold %}
          <span class="badge warning">Only {{ item.stock }} left</span>
          {% else %}
          <span class="secondary">{{ item.stock | number }} available</span>
          {% endif %}
        </td>
        <td class="end">
          <strong>{{ item.unit_price_pence | pence }}</strong>
          {% if item.bulk_tiers %}<p class="caption">Up to {{ item.bulk_tiers | map(attribute="pct") | max | number }}% off</p>{% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ ui.empty_state("No matching products", "Try fewer words, or another category or filter.", "Show all products", "/catalogue") }}
{% endif %}
{{ ui.pager(page) }}
{% endblock %}
