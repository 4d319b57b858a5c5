{% extends "layouts/workspace.html" %}
{% set path = "/admin/forms/" ~ item.id %}
{% block title %}Step {{ index + 1 }}{% endblock %}
{% block back %}{{ display.back(item.definition.name, path) }}{% endblock %}
{% block description %}Who decides, and for which requests.{% endblock %}
{% block content %}
{% call controls.post(path ~ "/steps/" ~ index, "stack narrow") %}
{{ controls.hidden("revision", item.definition.compute_revision()) }}
<fieldset class="card stack" aria-label="Approver">
  {{ display.card_header("Approver") }}
  {% set is_manager_step = step and not approver %}
  {{ controls.checkbox("approver_kind", "The requester’s manager", is_manager_step, "Skipped for someone who has no manager.", "radio", "manager") }}
  {{ controls.checkbox("approver_kind", "A specific person", not is_manager_step, "Their own requests go to their manager instead.", "radio", "person") }}
  <div class="choice-detail">{{ controls.person("approver", "Person", approver) }}</div>
</fieldset>
<section class="card stack">
  {% if amounts | length > 1 %}
  {{ display.card_header("Only above an amount", "At or below the threshold, this step is skipped and the timeline says why.") }}
  <div class="grid">
    {{ controls.select("amount", "Amount", amounts, selected_amount) }}
    {{ controls.input("threshold", "Threshold", step.condition.threshold | number if step and step.condition else "", inputmode="decimal", autocomplete="off") }}
  </div>
  {% else %}
  {{ display.card_header("Only above an amount", "To skip this step for small amounts, first add a required number field, or a required table with a number column.") }}
  {% endif %}
</section>
{{ controls.submit_row("Save step", path) }}
{% endcall %}
{% endblock %}
