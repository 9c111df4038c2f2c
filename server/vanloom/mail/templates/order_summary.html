{% macro render_row(label, amount_pence, style) %}
<tr>
  <td style="padding: 8px 12px 8px 0; {{ style }}">{{ label }}</td>
  <td align="right" style="padding: 8px 0; white-space: nowrap; {{ style }}">{{ format_pence(amount_pence) }}</td>
</tr>
{% endmacro %}
{% set line_style = "border-bottom: 1px solid #EFE8D6;" %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 16px; font-size: 15px; color: #484742;">
  {% for line in totals.lines %}
  {{ render_row(line.qty ~ " × " ~ line.name, line.total_pence, line_style) }}
  {% endfor %}
  {% if kit_name %}
  {{ render_row(kit_name, totals.kit_pence, line_style) }}
  {% endif %}
  {{ render_row("Total", totals.total_pence, "padding-bottom: 0; font-size: 18px; font-weight: 700; color: #1C1C1E;") }}
  {{ render_row("Includes VAT at " ~ vat_rate_pct ~ "%", totals.vat_pence, "padding-top: 2px; font-size: 13px; color: #6B6960;") }}
</table>
