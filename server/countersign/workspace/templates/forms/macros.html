{% import "macros/controls.html" as controls with context %}
{% import "macros/display.html" as display with context %}

{% macro form_status(item) -%}
{% if not item.published %}
{{ display.pill("Not published", "neutral") }}
{% else %}
{{ display.pill("Version " ~ item.published.version, "success") if item.published.is_active else display.pill("Retired", "neutral") }}
{{ display.pill("Unpublished changes", "warning") if item.has_draft }}
{% endif %}
{%- endmacro %}

{% macro move_buttons(label, row_loop, name="action", suffix="") -%}
{{ controls.icon_button("Move " ~ label ~ " up", "up", row_loop.first, name=name, value="up" ~ suffix) }}
{{ controls.icon_button("Move " ~ label ~ " down", "down", row_loop.last, name=name, value="down" ~ suffix) }}
{%- endmacro %}

{% macro row_actions(id, label, path, row_loop, revision) -%}
<div class="row-actions">
  {% call controls.post(path ~ "/arrange", "row-actions") %}
  {{ controls.hidden("revision", revision) }}
  {{ move_buttons(label, row_loop) }}
  {% endcall %}
  <a class="icon-button" href="{{ path }}" aria-label="Edit {{ label }}" title="Edit {{ label }}">{{ display.icon("edit") }}</a>
  {{ controls.icon_button("Remove " ~ label, "trash", popovertarget="remove-" ~ id) }}
  {{ controls.confirmation("remove-" ~ id, "Remove " ~ label ~ "?", "Flows that were already submitted keep it.", path ~ "/arrange", "Remove", values={"action": "remove", "revision": revision}) }}
</div>
{%- endmacro %}
