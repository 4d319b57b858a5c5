{% import "macros/controls.html" as controls with context %}
{% import "macros/display.html" as display with context %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ "Error: " if form_error }}{% block title required %}{% endblock %} · Countersign</title>
  <link rel="icon" href="/admin/static/logo.svg">
  {% for stylesheet in ["tokens", "layout", "controls", "components"] %}
  <link rel="stylesheet" href="/admin/static/{{ stylesheet }}.css">
  {% endfor %}
  <script type="module" src="/admin/static/person-suggestions.js"></script>
  <script type="module" src="/admin/static/single-submit.js"></script>
</head>
<body>
{% block body required %}{% endblock %}
</body>
</html>
