<form id="price-form" method="post" action="{{ product_path }}" class="card stack" autocomplete="off">
  {{ ui.csrf_field() }}
  <input type="hidden" name="original_stock" value="{{ form.original_stock }}">
  <input type="hidden" name="original_pricing" value="{{ form.original_pricing }}">
  <div class="row spread wrap">
    <h2>Price and stock</h2>
    {% if "unitPricePence" in item.unverified_fields %}<span class="badge warning">Sample price</span>{% endif %}
  </div>
  {% if "conflict" in errors %}{{ ui.banner("error", errors.conflict ~ " Check your figures and save again.") }}{% endif %}
  <div class="field-pair">
    {{ ui.field("price", "Price with VAT (£)", form.price, inputmode="decimal") }}
    {{ ui.field("stock", "Available to sell", form.stock, inputmode="numeric") }}
  </div>
  <p class="caption">Stock that orders have reserved is already subtracted.</p>
  {% for index in range(tier_row_count) %}
  <fieldset class="field-pair">
    <legend class="label">Bulk discount {{ loop.index }}</legend>
    {{ ui.field("tier_qty_" ~ index, "From quantity", form.tier_qty[index] | default(""), name="tier_qty", inputmode="numeric") }}
    {{ ui.field("tier_pct_" ~ index, "Discount (%)", form.tier_pct[index] | default(""), name="tier_pct", inputmode="decimal") }}
  </fieldset>
  {% endfor %}
  <button class="button primary">Save changes</button>
</form>
<script src="{{ root }}/static/unsaved_changes.js"></script>
