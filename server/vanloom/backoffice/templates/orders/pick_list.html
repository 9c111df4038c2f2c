{% extends "orders/printable.html" %}
{% import "orders/components.html" as orders %}
{% block title %}Pick list {{ order.display_number }}{% endblock %}
{% block sheet %}
{% macro pick_row(name, caption, quantity) %}
<tr>
  <td><div class="row"><span class="tick-box"></span><div><strong>{{ name }}</strong><p class="caption">{{ caption }}</p></div></div></td>
  <td class="end quantity">{{ quantity }}</td>
</tr>
{% endmacro %}
<section class="card stack tight">
  <h2 class="label">Deliver to</h2>
  {{ orders.address(order) }}
</section>
{% if totals.lines %}
<div class="card flush">
  <table class="records">
    <thead><tr><th>Parts</th><th class="end">Qty</th></tr></thead>
    <tbody>
      {% for line in totals.lines | sort(attribute="category,sku") %}
      {{ pick_row(line.name, orders.line_caption(line), line.qty) }}
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
{% if kit.materials %}
<div class="card flush">
  <table class="records">
    <thead><tr><th>{{ kit_names[order.kit_option] }}</th><th class="end">Qty</th></tr></thead>
    <tbody>
      {% for material in kit.materials if material.category != "kitService" %}
      {{ pick_row(material.name, material.sku, material.qty | number ~ (" m" if material.category == "cable" else "")) }}
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
{% endblock %}
