{% extends "layouts/standalone.html" %}
{% block title %}Sign in to the workspace{% endblock %}
{% block description %}For administrators. Everyone else uses the Countersign app on their phone.{% endblock %}
{% block content %}
{% call controls.post("/admin/sign-in", "stack") %}
<div class="card stack">
  {{ controls.input("email", "Work email", type="email", autocomplete="username") }}
  {{ controls.input("password", "Password", type="password", autocomplete="current-password") }}
</div>
{{ controls.button("Sign in", "primary") }}
{% endcall %}
<p class="detail">Forgot your password? Ask another administrator, or whoever runs your Countersign server.</p>
{% endblock %}
