{% extends "layouts/workspace.html" %}
{% block title %}Reassign #{{ flow.number }}{% endblock %}
{% block back %}{{ display.back("Pending flows", "/admin/records") }}{% endblock %}
{% block description %}It has been with {{ flow.approver_name }} for {{ flow.assigned_at | age }}.{% endblock %}
{% block content %}
{% call controls.post(request.url.path, "stack narrow") %}
{{ controls.hidden("assigned_at", flow.assigned_at.isoformat()) }}
<div class="card stack">
  {{ display.media(display.form_tile(flow.form_icon), flow.form_name, "From " ~ flow.initiator_name ~ " · " ~ flow.submitted_at | datetime) }}
  {{ controls.person("approver", "New approver") }}
  {{ controls.textarea("comment", "Reason", hint="Shown in the flow’s timeline.") }}
</div>
{{ controls.submit_row("Reassign", "/admin/records") }}
{% endcall %}
{% endblock %}
