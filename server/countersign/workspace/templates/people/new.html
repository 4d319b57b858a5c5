{% extends "layouts/workspace.html" %}
{% block title %}Add person{% endblock %}
{% block back %}{{ display.back("People", "/admin/people") }}{% endblock %}
{% block description %}Nothing is sent until you invite them.{% endblock %}
{% block content %}
{% call controls.post("/admin/people/new", "stack narrow") %}
<div class="card stack">{% include "people/profile_fields.html" %}</div>
{{ controls.submit_row("Add person", "/admin/people") }}
{% endcall %}
{% endblock %}
