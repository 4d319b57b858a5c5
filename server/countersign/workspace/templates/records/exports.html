{% extends "records/layout.html" %}
{% block content %}
<div class="stack narrow">
  {% call controls.post("/admin/records/exports", "card stack") %}
  {{ display.media(display.tile("sun", "warning"), "Leave for payroll", "Approved leave, with the days that fall inside the period.") }}
  <div class="grid">
    {{ controls.input("start", "From", today.replace(day=1), type="date") }}
    {{ controls.input("end", "To", month_end, type="date") }}
  </div>
  <div>{{ controls.button("Download leave", icon_name="download") }}</div>
  {% endcall %}
  <form class="card stack" action="/admin/records/exports/flows">
    {{ display.media(display.tile("document", "info"), "Completed flows", "One row for each completed flow of a form, with its answers.") }}
    {% if form_names %}
    {{ controls.select("form_id", "Form", form_names) }}
    <div>{{ controls.button("Download flows", icon_name="download") }}</div>
    {% else %}
    <p class="muted">There is nothing to export until you <a href="/admin/forms">publish a form</a>.</p>
    {% endif %}
  </form>
</div>
{% endblock %}
