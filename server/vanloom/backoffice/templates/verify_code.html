{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Enter your code{% endblock %}
{% block panel %}
<div class="hero"><img src="{{ root }}/static/van.svg" alt=""></div>
<form method="post" action="{{ root }}/verify" class="card stack">
  {{ ui.csrf_field() }}
  <input type="hidden" name="email" value="{{ email }}">
  <div>
    <h1>Check your email</h1>
    <p class="muted">We sent a code to {{ email }}.</p>
  </div>
  {{ ui.field("code", "Six-digit code", class="code", inputmode="numeric", autocomplete="one-time-code") }}
  <button class="button primary">Sign in</button>
  <button class="button" formaction="{{ root }}/sign-in">Send a new code</button>
  <a class="button plain" href="{{ root }}/sign-in">Use another address</a>
</form>
{% endblock %}
