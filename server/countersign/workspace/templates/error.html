{% extends "layouts/standalone.html" %}
{% block title %}{{ title }}{% endblock %}
{% block description %}{{ text }}{% endblock %}
{% block content %}
{{ controls.link_button("Go to the workspace", "/admin/", "primary") }}
{% endblock %}
