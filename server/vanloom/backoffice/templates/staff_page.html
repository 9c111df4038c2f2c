{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block body %}
<header class="top-bar">
  <a class="brand" href="{{ root }}/orders"><img src="{{ root }}/static/logo.svg" alt="">Vanloom</a>
  <nav aria-label="Sections">
    {% for section, icon in (("orders", "box"), ("catalogue", "tag"), ("activity", "clock")) %}
    {% set path = root ~ "/" ~ section %}
    <a href="{{ path }}" {% if request.url.path.startswith(path) %}aria-current="page"{% endif %}>{{ ui.icon(icon) }}{{ section | capitalize }}</a>
    {% endfor %}
  </nav>
  <form method="post" action="{{ root }}/sign-out" class="row account">
    {{ ui.csrf_field() }}
    <span class="caption wide-only">{{ staff.email }}</span>
    <button class="button small">Sign out</button>
  </form>
</header>
<main class="page stack">
  {% set notice = {
    "saved": "Saved. The app shows the change too.",
    "shipped": "Marked as shipped. The customer gets an email with the tracking reference.",
  }.get(request.query_params.get("notice")) %}
  {% if notice %}{{ ui.banner("success", notice) }}{% endif %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
