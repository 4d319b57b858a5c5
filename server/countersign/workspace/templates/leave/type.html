{% extends "layouts/workspace.html" %}
{% block title %}{{ leave_type.name if leave_type else "Add leave type" }}{% endblock %}
{% block back %}{{ display.back("Leave", "/admin/leave") }}{% endblock %}
{% block description %}The days apply when you open a year. Existing balances stay as they are.{% endblock %}
{% block content %}
{% call controls.post(request.url.path, "stack narrow") %}
<div class="card stack">
  {{ controls.input("name", "Name", leave_type.name if leave_type else "", autocomplete="off", hint="Such as Annual leave.") }}
  <div class="grid">
    {{ controls.input("default_entitlement", "Days a year", leave_type.default_entitlement | number if leave_type else "", inputmode="decimal", hint="You can change it for each person.") }}
    {{ controls.input("max_carry_over", "Most days carried over", leave_type.max_carry_over | number if leave_type else 0, inputmode="decimal", hint="Unused days above this are not carried.") }}
  </div>
  {{ controls.checkbox("allow_half_day", "Allow half days", leave_type.allow_half_day if leave_type else true) }}
</div>
{{ controls.submit_row("Save leave type", "/admin/leave") }}
{% endcall %}
{% endblock %}
