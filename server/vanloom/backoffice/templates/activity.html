{% extends "staff_page.html" %}
{% block title %}Activity{% endblock %}
{% block content %}
<div>
  <h1>Activity</h1>
  <p class="muted">Every change that staff have made, newest first.</p>
</div>
{% if page.rows %}
<div class="card flush">
  <table class="records collapsible">
    <thead><tr><th>Order or product</th><th>Change</th><th>By</th><th class="end">When</th></tr></thead>
    <tbody>
      {% for entry, order in page.rows %}
      <tr>
        <td class="full-width">
          {% if order %}
          <a class="row-link" href="{{ root }}/orders/{{ order.id }}">{{ order.display_number }}</a>
          {% else %}
          <a class="row-link" href="{{ root }}/catalogue/{{ entry.sku }}">{{ entry.sku }}</a>
          {% endif %}
        </td>
        <td class="full-width">{{ entry.action }}<p class="caption">{{ entry.detail or "" }}</p></td>
        <td class="caption">{{ ui.actor_name(entry) }}</td>
        <td class="end caption">{{ entry.created_at | timestamp }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ ui.empty_state("No activity yet", "Shipping an order or editing a product is recorded here.", "Go to orders", "/orders") }}
{% endif %}
{{ ui.pager(page) }}
{% endblock %}
