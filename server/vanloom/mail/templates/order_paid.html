{% extends "base.html" %}
{% block heading %}Thank you for your order{% endblock %}
{% block content %}
<p style="margin: 0;">Order <strong style="white-space: nowrap;">{{ order.display_number }}</strong> for “{{ order.project_name }}” is paid. We will email the tracking reference when it ships.</p>
<p style="margin: 20px 0 0; padding: 14px 16px; background: #DCE6F5; border-radius: 16px; font-weight: 600; color: #2A538A;">Your full schematic and fitting guide are ready in the app.</p>
{% include "order_summary.html" %}
{% include "order_address.html" %}
{% endblock %}
