{% extends "layouts/workspace.html" %}
{% set path = "/admin/forms/" ~ item.id %}
{% set definition = item.definition %}
{% block title %}Name and icon{% endblock %}
{% block back %}{{ display.back(definition.name, path) }}{% endblock %}
{% block description %}How people find this form in the app.{% endblock %}
{% block content %}
{% call controls.post(path ~ "/details", "stack narrow") %}
<div class="card stack">
  {{ controls.input("name", "Name", definition.name) }}
  {{ controls.textarea("description", "Description", definition.description, rows=2, hint="Optional. One sentence on when to use it.") }}
  {{ controls.input("category", "Category", definition.category, hint="People can filter forms by it, such as Finance or Travel.") }}
  {% call(icon) controls.chip_group("icon", "Icon", {
    "receipt": "Receipt", "cart": "Cart", "airplane": "Plane", "document": "Document", "laptop": "Laptop",
    "people": "People", "cash": "Cash", "construct": "Tools", "school": "Training", "star": "Star",
  }, [definition.icon], "radio") %}{{ display.icon(icon) }}{% endcall %}
</div>
{{ controls.submit_row("Save", path) }}
{% endcall %}
{% endblock %}
