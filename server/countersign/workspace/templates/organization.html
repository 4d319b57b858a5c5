{% extends "layouts/workspace.html" %}
{% block title %}Organization{% endblock %}
{% block description %}Settings that apply to everyone.{% endblock %}
{% block content %}
{% set organization = administrator.organization %}
{% call controls.post("/admin/organization", "stack narrow") %}
<div class="card stack">
  {{ controls.input("name", "Name", organization.name, hint="Shown in the app and at the top of every PDF.") }}
  {{ controls.select("time_zone", "Time zone", time_zones, organization.time_zone, hint="Decides when a day begins, for leave and reminders.") }}
  {{ controls.chip_group("weekend_days", "Weekend days", {1: "Mon", 2: "Tue", 3: "Wed", 4: "Thu", 5: "Fri", 6: "Sat", 7: "Sun"}, organization.weekend_days, "checkbox", hint="Not counted as leave. A change applies to new requests only.") }}
  {{ controls.person("fallback_approver", "Fallback approver", fallback_approver, hint="Decides when a request has nobody else to go to, such as that of a person with no manager.") }}
</div>
<div>{{ controls.button("Save changes", "primary") }}</div>
{% endcall %}
{% endblock %}
