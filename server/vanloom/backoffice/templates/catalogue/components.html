{% import "components.html" as ui %}
{% set CATEGORY_ICONS = {
  "battery": "battery", "bms": "battery",
  "inverter": "bolt", "inverterCharger": "bolt", "dcdcCharger": "bolt",
  "solarPanel": "sun", "solarController": "sun", "solarPart": "sun",
  "mainsCharger": "plug", "mainsPart": "plug",
  "monitor": "gauge",
  "fuse": "shield", "fuseHolder": "shield", "batterySwitch": "shield",
  "cable": "cable", "termination": "cable", "heatShrink": "cable",
  "kitService": "scissors",
} %}

{% macro picture(item, class) %}
<span class="{{ class }}">
  {% if item.image_url %}
  <img src="{{ item.image_url }}" alt="Photo of {{ item.name }}">
  {% else %}
  {{ ui.icon(CATEGORY_ICONS.get(item.category, "box")) }}
  {% endif %}
</span>
{% endmacro %}
