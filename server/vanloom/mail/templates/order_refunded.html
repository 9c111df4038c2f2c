{% extends "base.html" %}
{% block heading %}Your refund is on its way{% endblock %}
{% block content %}
<p style="margin: 0;">We have refunded <strong>{{ format_pence(totals.total_pence) }}</strong> for order <strong style="white-space: nowrap;">{{ order.display_number }}</strong> to the card that you paid with. Your bank may take a few working days to show it.</p>
{% include "order_summary.html" %}
{% endblock %}
