{% extends "staff_page.html" %}
{% import "orders/components.html" as orders %}
{% block title %}Orders{% endblock %}
{% block content %}
<div class="row spread wrap">
  <h1>Orders</h1>
  <form class="toolbar" role="search">
    <input type="hidden" name="status" value="all">
    {{ ui.search_field("Search orders", "Number, name, email, postcode or tracking", search) }}
    <button class="button">Search</button>
  </form>
</div>
<div class="statistics">
  {% for value, label in (("paid", "To ship"), ("shipped", "On the way"), ("pending", "Paying now")) %}
  <a class="card {{ 'highlighted' if loop.first }}" href="?status={{ value }}">
    <span class="tile wide-only">{{ ui.icon(orders.STATUSES[value].icon) }}</span>
    <span><span class="figure">{{ open_counts.get(value, 0) | number }}</span> <span class="secondary">{{ label }}</span></span>
  </a>
  {% endfor %}
</div>
{{ ui.filter_chips("status", status, {"paid": "To ship", "shipped": "Shipped", "delivered": "Delivered", "refunded": "Refunded", "pending": "Pending", "failed": "Failed", "all": "All"}) }}
{% if page.rows %}
<div class="card flush">
  <table class="records collapsible">
    <thead><tr><th>Order</th><th>Status</th><th>Customer</th><th>Contents</th><th class="end">Total</th></tr></thead>
    <tbody>
      {% for order in page.rows %}
      <tr>
        <td class="no-wrap">
          <a class="row-link" href="{{ root }}/orders/{{ order.id }}">{{ order.display_number }}</a>
          <p class="caption">{{ order.created_at | timestamp }}</p>
        </td>
        <td>{{ orders.status_badge(order) }}</td>
        <td>
          {% if order.address %}
          {{ order.address.recipientName or order.user.email }}
          <p class="caption">{{ order.address.city }}, {{ order.address.postcode }}</p>
          {% else %}
          <span class="muted">Deleted account</span>
          {% endif %}
        </td>
        <td class="wide-only no-wrap">
          {% set line_count = order.lines | length %}
          {{ line_count or "No" }} {{ "part" if line_count == 1 else "parts" }}
          <p class="caption">{{ kit_names.get(order.kit_option, "No kit") }}</p>
        </td>
        <td class="end"><strong>{{ order.total_pence | pence }}</strong></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% elif search %}
{{ ui.empty_state("No matching orders", "Try the order number, or the start of a name, email address, postcode or tracking reference.", "Show all orders", "/orders?status=all") }}
{% else %}
{{ ui.empty_state("Nothing to ship" if status == "paid" else "No orders here", "Orders appear in this list as their status changes.", "Show all orders", "/orders?status=all") }}
{% endif %}
{{ ui.pager(page) }}
{% endblock %}
