{% extends "card_base.html" %}
{% block content %}
<section class="card empty">
  <img src="/backoffice/static/van.svg" alt="">
  <h1>Card received</h1>
  <p class="muted">Go back to Vanloom to finish your order.</p>
</section>
{% endblock %}
