{% extends "orders/printable.html" %}
{% block title %}Cut sheet {{ order.display_number }}{% endblock %}
{% block sheet %}
{% if order.kit_option != "madeToMeasure" %}
{{ ui.empty_state("Nothing to cut", "This order has no made-to-measure kit.", "Open the pick list", "/orders/" ~ order.id ~ "/pick-list") }}
{% elif not kit.cables %}
{{ ui.empty_state("Cable list erased", "The customer deleted their account. The pick list still shows the kit’s materials.", "Open the pick list", "/orders/" ~ order.id ~ "/pick-list") }}
{% else %}
<p class="secondary">Cut each cable to its length, crimp and heat-shrink both ends, and put its label on both ends.</p>
<div class="card flush">
  <table class="records collapsible">
    <thead><tr><th>Label</th><th>Cut</th><th>Cable</th><th>First end</th><th>Second end</th></tr></thead>
    <tbody>
      {% for cable in kit.cables %}
      <tr>
        <td class="quantity no-wrap"><div class="row"><span class="tick-box"></span>{{ cable.label }}</div></td>
        <td class="quantity no-wrap">{% if cable.conductor_count > 1 %}{{ cable.conductor_count }} × {% endif %}{{ "%.2f" | format(cable.length_m) }} m</td>
        <td class="full-width no-wrap">
          <span class="swatch {{ cable.colour or 'mains' }}"></span><strong>{{ cable.gauge_mm2 | number }} mm²</strong>
          <p class="caption">{{ [cable.colour, cable.cable_type] | select | map("identifier") | join(" · ") }}</p>
          {% if cable.has_default_termination %}<span class="badge warning">Confirm the ends</span>{% endif %}
        </td>
        <td><strong>{{ cable.from_termination | termination }}</strong><p class="caption">{{ cable.from_name }}</p></td>
        <td><strong>{{ cable.to_termination | termination }}</strong><p class="caption">{{ cable.to_name }}</p></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
{% endblock %}
