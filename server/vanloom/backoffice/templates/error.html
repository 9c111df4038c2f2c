{% extends "base.html" %}
{% block title %}{{ {404: "Page not found", 409: "This order has changed", 413: "That file is too large", 503: "Try again shortly"}.get(status_code, "That didn’t work") }}{% endblock %}
{% block panel %}
<section class="card empty">
  <img src="{{ root }}/static/van.svg" alt="">
  <h1>{{ self.title() }}</h1>
  <p class="muted">{{ message }}.</p>
  {% set parameters = request.path_params if status_code != 404 else {} %}
  {% if "order_id" in parameters %}
  <a class="button primary" href="{{ root }}/orders/{{ parameters.order_id | urlencode }}">Back to the order</a>
  {% elif "sku" in parameters %}
  <a class="button primary" href="{{ root }}/catalogue/{{ parameters.sku | urlencode }}">Back to the product</a>
  {% else %}
  <a class="button primary" href="{{ root }}/orders">Go to orders</a>
  {% endif %}
</section>
{% endblock %}
