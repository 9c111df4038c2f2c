{% extends "staff_page.html" %}
{% block content %}
<div class="row spread wrap">
  {{ ui.heading(self.title(), order.project_name, "/orders/" ~ order.id, "Back to the order") }}
  <button id="print" class="button primary small screen-only">{{ ui.icon("print") }}Print</button>
</div>
{% if "shipped" not in next_statuses %}
{{ ui.banner("warning", "This order is " ~ order.display_status ~ ". Don’t pick or cut from this sheet.") }}
{% endif %}
{% block sheet %}{% endblock %}
<script src="{{ root }}/static/print.js"></script>
{% endblock %}
