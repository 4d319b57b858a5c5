{% extends "layouts/standalone.html" %}
{% block title %}{{ "Choose your password" if is_temporary else "Change password" }}{% endblock %}
{% block description %}{{ "Replace your temporary password with one that only you know." if is_temporary else "Your other devices will be signed out." }}{% endblock %}
{% block content %}
{% call controls.post("/admin/password", "stack") %}
<div class="card stack">
  {{ controls.input("current_password", "Temporary password" if is_temporary else "Current password", type="password", autocomplete="current-password") }}
  {{ controls.input("new_password", "New password", type="password", autocomplete="new-password", hint="At least 10 characters, with a letter and a digit.") }}
  {{ controls.input("repeated_password", "Repeat new password", type="password", autocomplete="new-password") }}
</div>
{{ controls.button("Save password", "primary") }}
{% endcall %}
{% if is_temporary %}
{% call controls.post("/admin/sign-out") %}{{ controls.button("Sign out", "plain") }}{% endcall %}
{% else %}
{{ controls.link_button("Cancel", "/admin/", "plain") }}
{% endif %}
{% endblock %}
