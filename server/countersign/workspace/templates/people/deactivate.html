{% extends "layouts/workspace.html" %}
{% set path = "/admin/people/" ~ user.id %}
{% block title %}Deactivate {{ user.name }}?{% endblock %}
{% block back %}{{ display.back(user.name, path) }}{% endblock %}
{% block description %}They are signed out everywhere at once. Their flows and leave stay on record.{% endblock %}
{% block content %}
{% call controls.post(path ~ "/deactivate", "stack narrow") %}
<div class="card stack">
  {% if duties.needs_successor %}
  {{ controls.person("successor", "Who takes over their approvals?", hint=[
    duties.open_step_count | count_of("open step moves", "open steps move") ~ " to this person." if duties.open_step_count,
    "They become the fallback approver." if duties.is_fallback_approver,
  ] | select | join(" ")) }}
  {% else %}
  {{ display.media(display.tile("check", "success"), "No open steps", "No flow is waiting for them.") }}
  {% endif %}
  {% if duties.reports %}
  {{ controls.person("new_manager", "Who manages their " ~ duties.reports | length | count_of("direct report", "direct reports") ~ "?", user.manager if user.manager and user.manager.is_active, hint="If you leave this empty, their flows skip the manager’s step, and the fallback approver decides their leave.") }}
  {% endif %}
</div>
{% if forms or delegations %}
<section class="card stack">
  {{ display.card_header("What else changes") }}
  <ul class="rows">
    {% for delegation in delegations %}
    <li>{{ display.media(display.tile("people", "info"), "They no longer stand in for " ~ delegation.delegator.name, "From " ~ delegation.start_date | date ~ " to " ~ delegation.end_date | date ~ ", requests go to " ~ delegation.delegator.name ~ " again.") }}</li>
    {% endfor %}
    {% for item in forms %}
    <li>{{ display.media(display.form_tile(item.definition.icon), item.definition.name, "Until you edit this form, their step goes to their manager, or else the fallback approver.", "/admin/forms/" ~ item.id) }}</li>
    {% endfor %}
  </ul>
</section>
{% endif %}
{{ controls.submit_row("Deactivate", path, "danger") }}
{% endcall %}
{% endblock %}
