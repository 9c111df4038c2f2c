{% set appearance = orders.STATUSES[order.display_status] %}
<section class="card highlighted stack">
  <div class="row">
    <span class="tile">{{ ui.icon(appearance.icon) }}</span>
    <div class="grow">
      <h2>{{ appearance.headline }}</h2>
      <p class="secondary">{{ order.project_name }}</p>
    </div>
    <span class="wide-only">{{ orders.status_badge(order) }}</span>
  </div>
  {% if order.paid_at %}
  <ol class="steps">
    {{ orders.step("Paid", order.paid_at) }}
    {% if order.refund_started_at %}
    {{ orders.step("Shipped", order.shipped_at) if order.shipped_at }}
    {{ orders.step("Refunded", order.refunded_at) }}
    {% else %}
    {{ orders.step("Shipped", order.shipped_at) }}
    {{ orders.step("Delivered", order.delivered_at) }}
    {% endif %}
  </ol>
  {% elif order.status == "failed" %}
  <p class="secondary">Payment {{ order.failure_reason }}. No money was taken, and the stock is released.</p>
  {% else %}
  <p class="secondary">The stock is reserved while the customer pays. Don’t ship this order yet.</p>
  {% endif %}
  {% if order.is_refunding %}
  {{ ui.banner("warning", "The card processor hasn’t confirmed the refund yet. It is retried automatically.") }}
  {% elif "shipped" in next_statuses %}
  <form method="post" action="{{ order_path }}/ship" class="inline-form">
    {{ ui.csrf_field() }}
    {{ ui.field("tracking_ref", "Tracking reference", maxlength=100, autocomplete="off") }}
    <button class="button primary">Mark as shipped</button>
  </form>
  {% elif "delivered" in next_statuses %}
  <form method="post" action="{{ order_path }}/tracking" class="inline-form">
    {{ ui.csrf_field() }}
    {{ ui.field("tracking_ref", "Tracking reference", order.tracking_ref, maxlength=100, autocomplete="off") }}
    <button class="button">Correct and resend</button>
  </form>
  <form method="post" action="{{ order_path }}/deliver" class="stack">
    {{ ui.csrf_field() }}
    <button class="button primary">Mark as delivered</button>
  </form>
  {% elif order.tracking_ref %}
  <div><p class="label">Tracking</p><strong>{{ order.tracking_ref }}</strong></div>
  {% endif %}
</section>
