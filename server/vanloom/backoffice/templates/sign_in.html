{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Sign in{% endblock %}
{% block panel %}
<div class="hero"><img src="{{ root }}/static/van.svg" alt=""></div>
<form method="post" action="{{ root }}/sign-in" class="card stack" novalidate>
  {{ ui.csrf_field() }}
  <div>
    <h1>Staff sign-in</h1>
    <p class="muted">Ship orders and keep the catalogue up to date.</p>
  </div>
  {{ ui.field("email", "Email address", email, type="email", autocomplete="email") }}
  <button class="button primary">Email me a code</button>
</form>
{% endblock %}
