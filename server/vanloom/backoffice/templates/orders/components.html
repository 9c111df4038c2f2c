{% set STATUSES = {
  "pending": {"tone": "warning", "icon": "clock", "headline": "Awaiting payment"},
  "paid": {"tone": "accent", "icon": "box", "headline": "Ready to ship"},
  "failed": {"tone": "error", "icon": "close", "headline": "Not paid"},
  "shipped": {"tone": "info", "icon": "truck", "headline": "On its way"},
  "delivered": {"tone": "success", "icon": "check", "headline": "With the customer"},
  "refunding": {"tone": "warning", "icon": "undo", "headline": "Refund in progress"},
  "refunded": {"tone": "neutral", "icon": "undo", "headline": "Money returned"},
} %}

{% macro status_badge(order) %}
<span class="badge {{ STATUSES[order.display_status].tone }}">{{ order.display_status | capitalize }}</span>
{% endmacro %}

{% macro step(label, time) %}
<li class="{{ 'complete' if time }}"><strong>{{ label }}</strong><p class="caption">{{ time | timestamp if time else "–" }}</p></li>
{% endmacro %}

{% macro address(order) %}
<address>
  {% for line in order.address_lines %}
  <div>{{ line }}</div>
  {% else %}
  <span class="muted">Erased at the customer’s request.</span>
  {% endfor %}
</address>
{% endmacro %}

{% macro line_caption(line) %}{{ line.sku }}{% if line.pack_quantity > 1 %} · pack of {{ line.pack_quantity }}{% endif %}{% endmacro %}
