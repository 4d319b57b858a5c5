{% extends "layouts/workspace.html" %}
{% from "forms/macros.html" import form_status with context %}
{% block title %}Forms{% endblock %}
{% block description %}What people can ask for, and who approves it.{% endblock %}
{% block actions %}{{ controls.link_button("New form", "/admin/forms/new", "primary", "add") if forms }}{% endblock %}
{% block content %}
{% if forms %}
<div class="card table-card">
  <table>
    <thead><tr><th>Form</th><th>Category</th><th>Fields</th><th>Steps</th><th>Status</th></tr></thead>
    <tbody>
      {% for item in forms %}
      <tr>
        <td class="main-cell">{{ display.media(display.form_tile(item.definition.icon), item.definition.name, item.definition.description, "/admin/forms/" ~ item.id) }}</td>
        <td data-label="Category">{{ item.definition.category }}</td>
        <td data-label="Fields">{{ item.definition.fields | length }}</td>
        <td data-label="Steps">{{ item.definition.chain | length }}</td>
        <td data-label="Status"><div class="cluster">{{ form_status(item) }}</div></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{% call display.empty("document", "No forms yet", "Start from a template, and people can use it as soon as you publish.") %}
{{ controls.link_button("New form", "/admin/forms/new", "primary", "add") }}
{% endcall %}
{% endif %}
{% endblock %}
