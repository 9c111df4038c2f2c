{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ root }}/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{%- endmacro %}

{% macro banner(tone, message) %}
<p class="banner {{ tone }}" role="{{ 'status' if tone == 'success' else 'alert' }}">{{ icon("check" if tone == "success" else "alert") }}{{ message }}</p>
{% endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro field(id, label, value="", name=none) %}
<div class="field">
  <label for="{{ id }}">{{ label }}</label>
  <input id="{{ id }}" name="{{ name or id }}" value="{{ value }}"{{ kwargs | xmlattr }}
    {% if id in errors %}aria-invalid="true" aria-describedby="{{ id }}-error" autofocus{% endif %}>
  {% if id in errors %}
  <p id="{{ id }}-error" class="field-error" role="alert">{{ errors[id] }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro search_field(label, placeholder, value) %}
<div class="search">
  {{ icon("search") }}
  <input type="search" name="search" value="{{ value }}" aria-label="{{ label }}" placeholder="{{ placeholder }}" maxlength="254">
</div>
{% endmacro %}

{% macro filter_chips(parameter, selected_value, labels_by_value) %}
<nav class="chips" aria-label="Filters">
  {% for value, label in labels_by_value.items() %}
  <a href="?{{ request.url.remove_query_params('page').include_query_params(**{parameter: value}).query }}" {% if value == selected_value %}aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{% macro heading(title, caption, back_path, back_label) %}
<div class="row grow">
  <a class="icon-button screen-only" href="{{ root }}{{ back_path }}" aria-label="{{ back_label }}">{{ icon("back") }}</a>
  <div>
    <h1>{{ title }}</h1>
    <p class="muted">{{ caption }}</p>
  </div>
</div>
{% endmacro %}

{% macro empty_state(title, message, action_label, action_path) %}
<section class="card empty">
  <img src="{{ root }}/static/van.svg" alt="">
  <h2>{{ title }}</h2>
  <p class="muted">{{ message }}</p>
  <a class="button" href="{{ root }}{{ action_path }}">{{ action_label }}</a>
</section>
{% endmacro %}

{% macro pager(page) %}
{% if page.number > 1 or page.has_next %}
<nav class="pager" aria-label="Pages">
  {% if page.number > 1 %}
  <a class="button small" rel="prev" href="?{{ request.url.include_query_params(page=page.number - 1).query }}">{{ icon("back") }}Previous</a>
  {% endif %}
  <span class="caption">Page {{ page.number }}</span>
  {% if page.has_next %}
  <a class="button small" rel="next" href="?{{ request.url.include_query_params(page=page.number + 1).query }}">Next{{ icon("next") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro actor_name(entry) %}{{ entry.actor.email or "Former staff" }}{% endmacro %}

{% macro history_card(entries) %}
<section class="card stack">
  <h2>History</h2>
  {% if entries %}
  <ol class="history">
    {% for entry in entries %}
    <li>
      <strong>{{ entry.action }}</strong>
      {% if entry.detail %}<p class="secondary">{{ entry.detail }}</p>{% endif %}
      <p class="caption">{{ entry.created_at | timestamp }}{% if entry.actor %} · {{ actor_name(entry) }}{% endif %}</p>
    </li>
    {% endfor %}
  </ol>
  {% else %}
  <p class="muted">No changes yet.</p>
  {% endif %}
</section>
{% endmacro %}
