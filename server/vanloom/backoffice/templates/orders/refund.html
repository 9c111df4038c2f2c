{% extends "staff_page.html" %}
{% block title %}Refund {{ order.display_number }}{% endblock %}
{% block content %}
<form method="post" action="{{ root }}/orders/{{ order.id }}/refund" class="card dialog stack">
  {{ ui.csrf_field() }}
  <span class="tile error">{{ ui.icon("undo") }}</span>
  <h1>{{ self.title() }}?</h1>
  {% if "refunded" in next_statuses %}
  <ul class="bullets secondary">
    <li>The whole {{ totals.total_pence | pence }} goes back to the customer’s card. This can’t be undone.</li>
    {% if order.shipped_at %}
    <li>The order has shipped, so stock stays as it is. Add returned parts in the catalogue.</li>
    {% else %}
    <li>Everything in the order goes back into stock.</li>
    {% endif %}
    <li>The schematic locks again, unless the build has another paid order for parts.</li>
  </ul>
  {{ ui.field("reason", "Reason (only staff see it)", maxlength=100, autocomplete="off") }}
  <button class="button destructive">Refund {{ totals.total_pence | pence }}</button>
  {% else %}
  {{ ui.banner("warning", "This order is " ~ order.status ~ ", so there is nothing to refund.") }}
  {% endif %}
  <a class="button" href="{{ root }}/orders/{{ order.id }}">Back to the order</a>
</form>
{% endblock %}
