<p style="margin: 20px 0 4px; font-size: 11px; font-weight: 700; letter-spacing: 0.6px; color: #6B6960;">DELIVERING TO</p>
<p style="margin: 0;">
  {% for line in order.address_lines %}
  {{ line }}<br>
  {% endfor %}
</p>
