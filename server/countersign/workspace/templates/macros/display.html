{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/admin/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro tile(name, tone="neutral") -%}
<span class="tile tone-{{ tone }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro form_tile(name) -%}
{{ tile(name, {"receipt": "success", "cash": "success", "cart": "accent", "people": "accent", "star": "warning", "construct": "warning"}.get(name, "info")) }}
{%- endmacro %}

{% macro avatar(user) -%}
{% set words = user.name.split() %}
<span class="avatar tone-{{ ['accent', 'success', 'info', 'warning'][user.id.int % 4] }}" aria-hidden="true">{{ (words[0][0] ~ (words[-1][0] if words | length > 1 else "")) | upper }}</span>
{%- endmacro %}

{% macro media(picture, title, detail="", href=none) -%}
<div class="media">
  {{ picture }}
  <div>
    {% if href %}<a href="{{ href }}">{{ title }}</a>{% else %}<strong>{{ title }}</strong>{% endif %}
    {% if detail %}<p class="detail">{{ detail }}</p>{% endif %}
  </div>
</div>
{%- endmacro %}

{% macro pill(label, tone) -%}
<span class="pill tone-{{ tone }}">{{ label }}</span>
{%- endmacro %}

{% macro account_status(status) -%}
{{ pill(*{
  "active": ("Active", "success"),
  "not_invited": ("Not invited", "neutral"),
  "invitation_queued": ("Sending invitation", "info"),
  "invitation_refused": ("Invitation refused", "danger"),
  "invited": ("Invited", "info"),
  "invitation_expired": ("Invitation expired", "warning"),
  "deactivated": ("Deactivated", "neutral"),
}[status]) }}
{%- endmacro %}

{% macro banner(text, tone="info") -%}
<div class="banner tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon({"success": "check", "info": "info"}.get(tone, "alert")) }}
  <span class="grow">{{ text }} {{ caller() if caller }}</span>
</div>
{%- endmacro %}

{% macro messages() -%}
{% if notice %}{{ banner(notice.text, notice.tone) }}{% endif %}
{% if form_error %}{{ banner(form_error, "danger") }}{% endif %}
{%- endmacro %}

{% macro card_header(title, detail="") -%}
<header class="spread">
  <div class="grow"><h2>{{ title }}</h2>{% if detail %}<p>{{ detail }}</p>{% endif %}</div>
  {{ caller() if caller }}
</header>
{%- endmacro %}

{% macro figure(label, value, href=none, is_negative=false) -%}
{% set content %}<span class="figure-label">{{ label }}</span><span class="figure {{ 'negative' if is_negative }}">{{ value | number }}</span>{% endset %}
{% if href %}<a class="card card-link" href="{{ href }}">{{ content }}</a>{% else %}<div class="card">{{ content }}</div>{% endif %}
{%- endmacro %}

{% macro empty(icon_name, title, text, tone="info") -%}
<div class="card empty">
  {{ tile(icon_name, tone) }}
  <h2>{{ title }}</h2>
  <p>{{ text }}</p>
  {{ caller() if caller }}
</div>
{%- endmacro %}

{% macro back(label, href) -%}
<a class="back-link" href="{{ href }}">{{ icon("back") }}{{ label }}</a>
{%- endmacro %}

{% macro chip(label, href, is_current) -%}
<a class="chip" href="{{ href }}" {% if is_current %}aria-current="true"{% endif %}>{{ label }}</a>
{%- endmacro %}

{% macro tabs(label, labels_by_path) -%}
<nav class="cluster" aria-label="{{ label }}">
  {% for path, tab_label in labels_by_path.items() %}{{ chip(tab_label, path, request.url.path == path) }}{% endfor %}
</nav>
{%- endmacro %}

{% macro year_stepper(year) -%}
<nav class="stepper" aria-label="Year">
  <a class="icon-button" href="?{{ request.url.include_query_params(year=year - 1).query }}" aria-label="Previous year">{{ icon("back") }}</a>
  <strong>{{ year }}</strong>
  <a class="icon-button" href="?{{ request.url.include_query_params(year=year + 1).query }}" aria-label="Next year">{{ icon("next") }}</a>
</nav>
{%- endmacro %}

{% macro pagination(page) -%}
{% if page.next_cursor or "cursor" in request.query_params %}
<nav class="cluster" aria-label="Pages">
  {% if "cursor" in request.query_params %}
  <a class="button" href="?{{ request.url.remove_query_params('cursor').query }}">First page</a>
  {% endif %}
  {% if page.next_cursor %}
  <a class="button" href="?{{ request.url.include_query_params(cursor=page.next_cursor).query }}">Next page{{ icon("forward") }}</a>
  {% endif %}
</nav>
{% endif %}
{%- endmacro %}
