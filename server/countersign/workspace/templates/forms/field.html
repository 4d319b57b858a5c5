{% extends "layouts/workspace.html" %}
{% from "forms/macros.html" import move_buttons with context %}
{% set path = "/admin/forms/" ~ item.id %}
{% block title %}{{ "Edit field" if field else "Add field" }}{% endblock %}
{% block back %}{{ display.back(item.definition.name, path) }}{% endblock %}
{% block content %}
{% call controls.post(path ~ "/fields/" ~ key ~ "?type=" ~ type_name, "stack narrow") %}
{# Enter presses a form's first button, which must not be one that moves a column. #}
<button hidden></button>
<div class="card stack">
  {% set field_type = field_types[type_name] %}
  {{ display.media(display.tile(field_type.icon, "info"), field_type.name, field_type.description) }}
  {{ controls.input("label", "Label", field.label if field else "", autocomplete="off") }}
  {% if type_name in ("dropdown", "multiselect") %}
  {{ controls.textarea("choices", "Choices", field.choices | join("\n") if field else "", rows=6, hint="One on each line, in the order that people see them.") }}
  {% elif type_name == "date" %}
  <div class="grid">
    {{ controls.input("min", "Earliest date", field.min or "" if field else "", type="date", hint="Optional") }}
    {{ controls.input("max", "Latest date", field.max or "" if field else "", type="date", hint="Optional") }}
  </div>
  {% elif type_name == "table" %}
  <fieldset class="field">
    <legend>Columns</legend>
    {% for column in columns %}
    <div class="column-row">
      {{ controls.hidden("column_key", column.key) }}
      <input class="input" name="column_label" value="{{ column.label }}" aria-label="Heading of column {{ loop.index }}" placeholder="Heading" autocomplete="off">
      <select class="input" name="column_type" aria-label="Type of column {{ loop.index }}">{{ controls.options({"text": "Text", "number": "Number", "date": "Date"}, column.type) }}</select>
      <div class="row-actions">
        {{ move_buttons("column " ~ loop.index, loop, "column_action", ":" ~ loop.index0) }}
        {{ controls.icon_button("Remove column " ~ loop.index, "trash", loop.length == 1, name="column_action", value="remove:" ~ loop.index0) }}
      </div>
    </div>
    {% endfor %}
    {{ controls.feedback("columns", "Every number column gets a total.") }}
    <div>{{ controls.button("Add column", icon_name="add", name="column_action", value="add") }}</div>
  </fieldset>
  {% endif %}
  {{ controls.checkbox("required", "Required", field.required if field else true, "It must be ticked before submitting." if type_name == "checkbox" else "It must be filled in before submitting.") }}
</div>
{{ controls.submit_row("Save field", path) }}
{% endcall %}
{% endblock %}
