{% extends "records/layout.html" %}
{% block content %}
<form class="spread">
  <p class="muted">
    {% if target %}Only entries about {{ records.items | map(attribute="subject") | select | first | default("one subject") }}. <a href="/admin/records/audit">Show everything</a>{{ controls.hidden("target", target) }}
    {% else %}Newest first. Entries cannot be changed or deleted.{% endif %}
  </p>
  <div class="cluster">
    <label class="detail" for="until">On or before</label>
    <div><input class="input" id="until" name="until" type="date" min="2000-01-01" max="2100-12-31" value="{{ until or '' }}"></div>
    {{ controls.button("Show") }}
  </div>
</form>
{% if records.items %}
<div class="card table-card">
  <table>
    <thead><tr><th>When</th><th>Who</th><th>What</th><th>Subject</th></tr></thead>
    <tbody>
      {% for record in records.items %}
      <tr>
        <td class="muted nowrap">{{ record.created_at | datetime }}</td>
        <td class="name-cell">{{ record.actor.name if record.actor else "System" }}</td>
        <td class="main-cell"><strong>{{ record.title }}</strong>{% if record.details %}<p class="detail">{{ record.details | join(" · ") }}</p>{% endif %}</td>
        <td class="name-cell">{% if record.subject %}<a href="/admin/records/audit?target={{ record.target_id }}">{{ record.subject }}</a>{% endif %}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ display.pagination(records) }}
{% else %}
{% call display.empty("archive", "No entries", "Nothing was recorded for this choice.") %}{{ controls.link_button("Show everything", "/admin/records/audit") }}{% endcall %}
{% endif %}
{% endblock %}
