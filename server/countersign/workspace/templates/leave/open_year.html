{% extends "layouts/workspace.html" %}
{% block title %}Open {{ year }}{% endblock %}
{% block back %}{{ display.back("Leave", "/admin/leave") }}{% endblock %}
{% block description %}Nothing changes until you confirm. Running it again never gives days twice.{% endblock %}
{% block content %}
{% call controls.post("/admin/leave/open-year?year=" ~ year, "stack narrow") %}
<div class="card table-card">
  <table>
    <thead><tr><th>Leave type</th><th class="numeric">People who get their days</th><th class="numeric">Days each</th><th class="numeric">Days to carry over, in all</th></tr></thead>
    <tbody>
      {% for summary in summaries %}
      <tr>
        <td class="main-cell"><strong>{{ summary.leave_type.name }}</strong></td>
        <td class="numeric" data-label="People who get their days">{{ summary.new_balance_count | number }}</td>
        <td class="numeric" data-label="Days each">{{ summary.leave_type.default_entitlement | number }}</td>
        <td class="numeric" data-label="Days to carry over, in all">{{ summary.carried_days | number }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
<div class="card">
  {{ controls.checkbox("carry_over", "Carry over unused days from " ~ (year - 1), year <= today.year,
    "The days leave each " ~ (year - 1) ~ " balance, so they cannot be taken twice." ~ (" While people still book " ~ (year - 1) ~ ", leave this off and come back in January." if year > today.year else "")) }}
</div>
{{ controls.submit_row("Open " ~ year, "/admin/leave") }}
{% endcall %}
{% endblock %}
