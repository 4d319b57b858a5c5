{% extends "records/layout.html" %}
{% block content %}
{% if flows.items %}
<div class="card table-card">
  <table>
    <thead><tr><th>Flow, oldest first</th><th>From</th><th>Waiting for</th><th>Age</th><th><span class="visually-hidden">Actions</span></th></tr></thead>
    <tbody>
      {% for flow in flows.items %}
      <tr>
        <td class="main-cell">{{ display.media(display.form_tile(flow.form_icon), flow.form_name, "#" ~ flow.number) }}</td>
        <td data-label="From">{{ flow.initiator_name }}</td>
        <td data-label="Waiting for">{{ flow.approver_name }}<p class="detail">for {{ flow.assigned_at | age }}</p></td>
        <td data-label="Age">{{ display.pill(flow.submitted_at | age, "warning" if (now - flow.submitted_at).days >= 2 else "neutral") }}</td>
        <td class="numeric"><a class="button" href="/admin/records/flows/{{ flow.id }}/reassign" aria-label="Reassign #{{ flow.number }}">Reassign</a></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ display.pagination(flows) }}
{% else %}
{{ display.empty("check", "No pending flows", "Flows that wait for a decision appear here, oldest first.", "success") }}
{% endif %}
{% endblock %}
