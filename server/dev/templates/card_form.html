{% extends "card_base.html" %}
{% macro render_test_card(number, outcome, tone) %}
{% set spaced_number = number | batch(4) | map("join") | join(" ") %}
<button type="button" class="test-card row spread" value="{{ spaced_number }}" onclick="cardNumber.value = this.value">
  <span>{{ spaced_number }}</span><span class="badge {{ tone }}">{{ outcome }}</span>
</button>
{% endmacro %}
{% block content %}
<section class="card highlighted">
  <h1 class="label">Total with VAT</h1>
  <p class="amount">{{ format_pence(payment.amount_pence) }}</p>
  <p class="secondary">This is a test. No money is taken.</p>
</section>
<form method="post" class="stack">
  <div class="card stack">
    <div class="field">
      <label for="cardNumber">Card number</label>
      <input id="cardNumber" name="cardNumber" inputmode="numeric" autocomplete="off" value="{{ rejected_number or '' }}"
        {% if rejected_number is not none %}aria-invalid="true" aria-describedby="card-error"{% endif %}>
      {% if rejected_number is not none %}
      <p id="card-error" class="field-error" role="alert">Use one of the test cards below, never a real one.</p>
      {% endif %}
    </div>
    <div class="stack tight">
      <h2 class="label">Tap a test card</h2>
      {{ render_test_card(accepted_card_number, "Accepted", "success") }}
      {{ render_test_card(declined_card_number, "Declined", "error") }}
    </div>
  </div>
  <button class="button primary">Pay {{ format_pence(payment.amount_pence) }}</button>
  {% if payment.return_url %}
  <a class="button" href="{{ payment.return_url }}?result=cancelled">Cancel payment</a>
  {% endif %}
</form>
{% endblock %}
