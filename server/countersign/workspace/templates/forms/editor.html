{% extends "layouts/workspace.html" %}
{% from "forms/macros.html" import form_status, row_actions with context %}
{% set path = "/admin/forms/" ~ item.id %}
{% set definition = item.definition %}
{% set revision = definition.compute_revision() %}
{% block title %}{{ definition.name }}{% endblock %}
{% block back %}{{ display.back("Forms", "/admin/forms") }}{% endblock %}
{% block description %}{{ "Your changes are saved as you go. People see them once you publish." if item.has_draft else "Any change is saved as a draft until you publish it." }}{% endblock %}
{% block actions %}
{{ form_status(item) }}
{% if item.has_draft %}
{% call controls.post(path ~ "/publish") %}
{{ controls.hidden("revision", revision) }}
{{ controls.button("Publish version " ~ (item.published.version + 1) if item.published else "Publish", "primary") }}
{% endcall %}
{% endif %}
{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack">
    <section class="card stack" id="fields">
      {% call display.card_header("Fields", "The first short text becomes the title of each request." if definition.fields else "Add what people must fill in.") %}
      {{ controls.link_button("Add field", path ~ "/fields/new", icon_name="add") }}
      {% endcall %}
      {% if definition.fields %}
      <ol class="rows">
        {% for field in definition.fields %}
        {% set field_type = field_types[field.type] %}
        <li id="field-{{ field.key }}">
          {{ display.media(display.tile(field_type.icon), field.label, [
            field_type.name,
            field.choices | length | count_of("choice", "choices") if field.choices is defined,
            field.columns | map(attribute="label") | join(", ") if field.columns is defined,
            "Required" if field.required,
          ] | select | join(" · ")) }}
          {{ row_actions("field-" ~ field.key, field.label, path ~ "/fields/" ~ field.key, loop, revision) }}
        </li>
        {% endfor %}
      </ol>
      {% endif %}
    </section>
    <section class="card stack" id="steps">
      {% call display.card_header("Approval steps", "Each person decides in turn. Nobody approves their own request.") %}
      {{ controls.link_button("Add step", path ~ "/steps/" ~ definition.chain | length, icon_name="add") }}
      {% endcall %}
      {% if definition.chain %}
      <ol class="rows">
        {% for step in definition.chain %}
        {% set approver = approvers.get(step.approver) %}
        {% set condition = step.condition %}
        <li>
          {{ display.media(
            display.avatar(approver) if approver else display.tile("people", "info"),
            approver.name if approver else "The requester’s manager",
            "Step " ~ loop.index ~ " · " ~ ("Only when “" ~ definition.get_amount_labels()[condition.field_key, condition.column_key] ~ "” is above " ~ condition.threshold | number if condition else "Always"),
          ) }}
          {{ display.pill("Deactivated", "warning") if approver and not approver.is_active }}
          {{ row_actions("step-" ~ loop.index, "step " ~ loop.index, path ~ "/steps/" ~ loop.index0, loop, revision) }}
        </li>
        {% endfor %}
      </ol>
      {% endif %}
    </section>
  </div>
  <div class="stack">
    <section class="card stack">
      {{ display.card_header("In the app") }}
      {{ display.media(display.form_tile(definition.icon), definition.name, definition.category) }}
      {% if definition.description %}<p class="muted">{{ definition.description }}</p>{% endif %}
      {{ controls.link_button("Edit name and icon", path ~ "/details", icon_name="edit") }}
    </section>
    <section class="card stack">
      {{ display.card_header("Manage", "A flow keeps the version that it was submitted with.") }}
      {% if item.published %}
      {{ controls.link_button("Export completed flows", "/admin/records/exports/flows?form_id=" ~ item.id, icon_name="download") }}
      {% if item.published.is_active %}
      {{ controls.button("Retire form", popovertarget="retire") }}
      {{ controls.confirmation("retire", "Retire " ~ item.published.name ~ "?", "Nobody can start it any more. Pending flows carry on, and you can restore it later.", path ~ "/retire", "Retire") }}
      {% else %}
      {% call controls.post(path ~ "/restore", "stack") %}{{ controls.button("Restore form") }}{% endcall %}
      {% endif %}
      {% endif %}
      {% if item.has_draft %}
      {% set label = "Discard changes" if item.published else "Delete draft" %}
      {{ controls.button(label, "danger", popovertarget="discard") }}
      {{ controls.confirmation("discard", label ~ "?", "Everything that you have not published is lost.", path ~ "/discard", label) }}
      {% endif %}
    </section>
  </div>
</div>
{% endblock %}
