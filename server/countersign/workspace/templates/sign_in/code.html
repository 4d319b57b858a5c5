{% extends "layouts/standalone.html" %}
{% block title %}Check your email{% endblock %}
{% block description %}We sent a 6-digit code to <strong>{{ email }}</strong>. It works for 10 minutes.{% endblock %}
{% block content %}
{% call controls.post("/admin/code", "stack") %}
<div class="card stack">
  {{ controls.input("code", "Code", inputmode="numeric", autocomplete="one-time-code") }}
  {{ controls.checkbox("trust", "Trust this browser", hint="Skip the code next time you sign in here.") }}
</div>
{{ controls.button("Verify", "primary") }}
{% endcall %}
{% call controls.post("/admin/code/resend") %}{{ controls.button("Send a new code", "plain") }}{% endcall %}
{% endblock %}
