<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test payment · Vanloom</title>
    <link rel="icon" href="/backoffice/static/logo.svg">
    {% for name in ("base", "layout", "controls") %}
    <link rel="stylesheet" href="/backoffice/static/{{ name }}.css">
    {% endfor %}
    <style>
      .amount { font-size: clamp(2.25rem, 12vw, 3.25rem); font-weight: 700; letter-spacing: -0.03em; line-height: 1.1; }
      .test-card { width: 100%; min-height: 48px; padding: 0 12px; border: 0; border-radius: 14px; background: var(--background); font: inherit; font-size: clamp(0.6875rem, 3.5vw, 0.9375rem); color: inherit; cursor: pointer; }
      .test-card:hover, .test-card:active { background: var(--accent-tint); }
    </style>
  </head>
  <body>
    <main class="narrow stack">
      <div class="row spread">
        <span class="brand"><img src="/backoffice/static/logo.svg" alt="">Vanloom</span>
        <span class="badge warning">Test mode</span>
      </div>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
