{# After a refused post, `form` holds what was typed and `errors` the message for each input name. #}
{% from "macros/display.html" import icon %}

{% macro post(action, class="") -%}
<form method="post" action="{{ action }}" class="{{ class }}" novalidate {{ kwargs | xmlattr }}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  {{ caller() }}
</form>
{%- endmacro %}

{% macro hidden(name, value) -%}
<input type="hidden" name="{{ name }}" value="{{ value }}">
{%- endmacro %}

{% macro feedback(name, hint="") -%}
{% if name in errors %}
<p class="field-error" id="{{ name }}-feedback">{{ errors[name] }}</p>
{% elif hint %}
<p class="detail" id="{{ name }}-feedback">{{ hint }}</p>
{% endif %}
{%- endmacro %}

{% macro field(name, label, hint) -%}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {{ caller({
    "class": "input", "id": name, "name": name,
    "aria-invalid": "true" if name in errors else none,
    "aria-describedby": name ~ "-feedback" if hint or name in errors else none,
    "autofocus": "" if name == errors | first else none,
  } | xmlattr) }}
  {{ feedback(name, hint) }}
</div>
{%- endmacro %}

{% macro input(name, label, value="", type="text", hint="") -%}
{% set extra_attributes = kwargs %}
{% call(attributes) field(name, label, hint) %}
<input {{ attributes }} type="{{ type }}" {% if type not in ("password", "file") %}value="{{ form.get(name, value) }}"{% endif %} {{ extra_attributes | xmlattr }}>
{% endcall %}
{%- endmacro %}

{% macro person(name, label, user=none, hint="") -%}
{{ input(name, label, format_person_reference(user) if user else "", hint=hint, placeholder="Type a name or email", autocomplete="off",
  list=name ~ "-suggestions", **{"data-suggestions-url": "/admin/people/suggestions"}) }}
<datalist id="{{ name }}-suggestions"></datalist>
{%- endmacro %}

{% macro textarea(name, label, value="", hint="", rows=3) -%}
{% call(attributes) field(name, label, hint) %}
<textarea {{ attributes }} rows="{{ rows }}">{{ form.get(name, value) }}</textarea>
{% endcall %}
{%- endmacro %}

{% macro options(labels_by_value, selected) -%}
{% for value, label in labels_by_value.items() %}
<option value="{{ value }}" {{ "selected" if value | string == selected | string }}>{{ label }}</option>
{% endfor %}
{%- endmacro %}

{% macro select(name, label, labels_by_value, value="", hint="") -%}
{% call(attributes) field(name, label, hint) %}
<select {{ attributes }}>{{ options(labels_by_value, form.get(name, value)) }}</select>
{% endcall %}
{%- endmacro %}

{% macro is_checked(name, value, default) -%}
{{ "checked" if (value | string in form.getlist(name) if form else default) }}
{%- endmacro %}

{% macro checkbox(name, label, checked=false, hint="", type="checkbox", value="on") -%}
<div>
  <label class="checkbox">
    <input type="{{ type }}" name="{{ name }}" value="{{ value }}" {{ is_checked(name, value, checked) }}>
    <span><strong>{{ label }}</strong>{% if hint %}<span class="detail">{{ hint }}</span>{% endif %}</span>
  </label>
  {{ feedback(name) }}
</div>
{%- endmacro %}

{% macro chip_group(name, label, labels_by_value, selected_values, type, hint="") -%}
<fieldset class="field">
  <legend>{{ label }}</legend>
  <div class="cluster">
    {% for value, chip_label in labels_by_value.items() %}
    <label class="chip"><input type="{{ type }}" name="{{ name }}" value="{{ value }}" {{ is_checked(name, value, value in selected_values) }}>{{ caller(value) if caller }}{{ chip_label }}</label>
    {% endfor %}
  </div>
  {{ feedback(name, hint) }}
</fieldset>
{%- endmacro %}

{% macro button(label, variant="", icon_name=none) -%}
<button class="button {{ 'button-' ~ variant if variant }}" {{ kwargs | xmlattr }}>{{ icon(icon_name) if icon_name }}{{ label }}</button>
{%- endmacro %}

{% macro link_button(label, href, variant="", icon_name=none) -%}
<a class="button {{ 'button-' ~ variant if variant }}" href="{{ href }}">{{ icon(icon_name) if icon_name }}{{ label }}</a>
{%- endmacro %}

{% macro icon_button(label, icon_name, is_disabled=false) -%}
<button class="icon-button" aria-label="{{ label }}" title="{{ label }}" {{ "disabled" if is_disabled }} {{ kwargs | xmlattr }}>{{ icon(icon_name) }}</button>
{%- endmacro %}

{% macro submit_row(label, cancel_href, variant="primary") -%}
<div class="cluster">{{ button(label, variant) }}{{ link_button("Cancel", cancel_href) }}</div>
{%- endmacro %}

{# Opened by a button whose popovertarget is `id`, which needs no script. #}
{% macro confirmation(id, title, text, action, label, variant="danger", values={}) -%}
<div class="dialog" id="{{ id }}" popover role="dialog" aria-labelledby="{{ id }}-title">
  {% call post(action, "stack") %}
  {% for name, value in values.items() %}{{ hidden(name, value) }}{% endfor %}
  <h2 id="{{ id }}-title">{{ title }}</h2>
  <p class="muted">{{ text }}</p>
  <div class="cluster">
    {{ button("Cancel", type="button", popovertarget=id, popovertargetaction="hide", autofocus="") }}
    {{ button(label, variant) }}
  </div>
  {% endcall %}
</div>
{%- endmacro %}

{% macro search(label, kept_parameters) -%}
<form class="search" role="search">
  {{ icon("search") }}
  {% for name, value in kept_parameters.items() %}{{ hidden(name, value) }}{% endfor %}
  <input type="search" name="search" value="{{ request.query_params.get('search', '') }}" placeholder="{{ label }}" aria-label="{{ label }}" maxlength="200">
</form>
{%- endmacro %}
