{% extends "staff_page.html" %}
{% import "orders/components.html" as orders %}
{% block title %}Order {{ order.display_number }}{% endblock %}
{% block content %}
{% set order_path = root ~ "/orders/" ~ order.id %}
<div class="row spread wrap">
  {{ ui.heading(self.title(), "Placed " ~ order.created_at | timestamp, "/orders", "Back to orders") }}
  {% if order.paid_at %}
  <div class="row">
    <a class="button small" href="{{ order_path }}/pick-list">{{ ui.icon("print") }}Pick list</a>
    {% if order.kit_option == "madeToMeasure" %}
    <a class="button small" href="{{ order_path }}/cut-sheet">{{ ui.icon("scissors") }}Cut sheet</a>
    {% endif %}
  </div>
  {% endif %}
</div>
<div class="columns">
  <div class="stack">
    {% include "orders/status_card.html" %}
    <section class="card flush long">
      <table class="records">
        <thead><tr><th>Item</th><th class="end wide-only">Each</th><th class="end">Total</th></tr></thead>
        <tbody>
          {% for line in totals.lines %}
          <tr>
            <td>
              <strong>{{ line.qty }} × {{ line.name }}</strong>
              <p class="caption">{{ orders.line_caption(line) }}{% if line.discount_pct %} · {{ line.discount_pct | number }}% off{% endif %}</p>
            </td>
            <td class="end muted wide-only">{{ line.unit_price_pence | pence }}</td>
            <td class="end">{{ line.total_pence | pence }}</td>
          </tr>
          {% endfor %}
          {% if order.kit_cable_count %}
          <tr>
            <td><strong>{{ kit_names[order.kit_option] }}</strong><p class="caption">{{ order.kit_cable_count }} {{ "cable" if order.kit_cable_count == 1 else "cables" }}</p></td>
            <td class="wide-only"></td>
            <td class="end">{{ totals.kit_pence | pence }}</td>
          </tr>
          {% endif %}
        </tbody>
      </table>
    </section>
  </div>
  <div class="stack">
    <section class="card stack tight">
      <h2>Delivery</h2>
      {{ orders.address(order) }}
      {% if order.user.email %}
      <a href="mailto:{{ order.user.email | urlencode }}?subject={{ self.title() | urlencode }}">{{ order.user.email }}</a>
      {% endif %}
    </section>
    <section class="card stack tight">
      <div class="row spread"><h2>Total</h2><span class="figure">{{ totals.total_pence | pence }}</span></div>
      <p class="row spread muted"><span>Includes VAT at {{ vat_rate_pct }}%</span>{{ totals.vat_pence | pence }}</p>
      {% if totals.discount_pence %}
      <p class="row spread muted"><span>Bulk savings</span>−{{ totals.discount_pence | pence }}</p>
      {% endif %}
      {% if order.payment_ref %}<p class="caption">Payment reference<br>{{ order.payment_ref }}</p>{% endif %}
      {% if "refunded" in next_statuses and not order.is_refunding %}
      <a class="button small danger" href="{{ order_path }}/refund">{{ ui.icon("undo") }}Refund order</a>
      {% endif %}
    </section>
    {{ ui.history_card(history) }}
  </div>
</div>
{% endblock %}
