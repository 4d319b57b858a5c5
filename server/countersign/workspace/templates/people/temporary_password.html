{% extends "layouts/workspace.html" %}
{% block title %}Temporary password{% endblock %}
{% block back %}{{ display.back(user.name, "/admin/people/" ~ user.id) }}{% endblock %}
{% block description %}Give it to {{ user.name }} now. It is not shown again.{% endblock %}
{% block content %}
<section class="card stack narrow">
  {{ display.media(display.avatar(user), user.name, user.email) }}
  <output class="secret" aria-label="Temporary password">{{ password }}</output>
  <p class="muted">It works until {{ user.temporary_password_expires_at | datetime }}. They choose their own password when they first sign in.</p>
</section>
<div>{{ controls.link_button("Done", "/admin/people/" ~ user.id, "primary") }}</div>
{% endblock %}
