{% extends "layouts/document.html" %}
{% block body %}
<main class="standalone stack">
  <img src="/admin/static/logo.svg" alt="" width="56" height="56">
  <header>
    <h1>{{ self.title() }}</h1>
    <p>{% block description %}{% endblock %}</p>
  </header>
  {{ display.messages() }}
  {% block content required %}{% endblock %}
</main>
{% endblock %}
