{% extends "layouts/workspace.html" %}
{% block title %}New form{% endblock %}
{% block back %}{{ display.back("Forms", "/admin/forms") }}{% endblock %}
{% block description %}Choose a starting point. You can change everything before you publish.{% endblock %}
{% block content %}
{% call controls.post("/admin/forms/new", "type-grid type-grid-wide") %}
{% for key, template in templates.items() %}
<button class="card card-link stack" name="template" value="{{ key }}">
  {{ display.form_tile(template.icon) if template.fields else display.tile("add") }}
  <span>
    <strong>{{ template.name if template.fields else "Blank form" }}</strong>
    <span class="muted">{{ template.description or "Build your own, field by field." }}</span>
  </span>
  <span class="detail">{{ template.fields | map(attribute="label") | join(" · ") }}</span>
</button>
{% endfor %}
{% endcall %}
{% endblock %}
