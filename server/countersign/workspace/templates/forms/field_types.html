{% extends "layouts/workspace.html" %}
{% set path = "/admin/forms/" ~ item.id %}
{% block title %}Add field{% endblock %}
{% block back %}{{ display.back(item.definition.name, path) }}{% endblock %}
{% block description %}What kind of answer do you need?{% endblock %}
{% block content %}
<div class="type-grid">
  {% for type_name, field_type in field_types.items() %}
  <a class="card card-link" href="{{ path }}/fields/{{ new_key }}?type={{ type_name }}">
    {{ display.media(display.tile(field_type.icon, "info"), field_type.name, field_type.description) }}
  </a>
  {% endfor %}
</div>
{% endblock %}
