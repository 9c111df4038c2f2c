{% extends "base.html" %}
{% block heading %}Your order is on its way{% endblock %}
{% block content %}
<p style="margin: 0;">Order <strong style="white-space: nowrap;">{{ order.display_number }}</strong> for “{{ order.project_name }}” has shipped. Here is its tracking reference.</p>
<p style="margin: 20px 0 0; padding: 20px 12px; background: #FFF6D6; border-radius: 16px; text-align: center; font-size: 20px; line-height: 28px; font-weight: 700; word-break: break-word; color: #1C1C1E;">{{ order.tracking_ref }}</p>
{% include "order_summary.html" %}
{% include "order_address.html" %}
{% endblock %}
