<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Vanloom back office</title>
    <link rel="icon" href="{{ root }}/static/logo.svg">
    {% for name in ("base", "layout", "controls", "records") %}
    <link rel="stylesheet" href="{{ root }}/static/{{ name }}.css">
    {% endfor %}
    <link rel="stylesheet" href="{{ root }}/static/print.css" media="print">
  </head>
  <body>
    {% block body %}
    <main class="narrow stack">
      <div class="row spread">
        <span class="brand"><img src="{{ root }}/static/logo.svg" alt="">Vanloom</span>
        <span class="badge info">Back office</span>
      </div>
      {% block panel %}{% endblock %}
    </main>
    {% endblock %}
  </body>
</html>
