{% extends "layouts/document.html" %}
{% block body %}
<a class="skip-link" href="#content">Skip to content</a>
<div class="shell">
  <aside class="sidebar">
    <a class="brand" href="/admin/">
      <img src="/admin/static/logo.svg" alt="" width="40" height="40">
      <span class="grow"><strong>Countersign</strong><span class="detail">{{ administrator.organization.name }}</span></span>
    </a>
    <nav class="navigation" aria-label="Workspace">
      {% for path, label, icon in [
        ("", "Home", "home"), ("people", "People", "people"), ("forms", "Forms", "document"),
        ("leave", "Leave", "sun"), ("imports/people", "Imports", "upload"), ("records", "Records", "archive"),
        ("organization", "Organization", "building"),
      ] %}
      <a href="/admin/{{ path }}" {% if request.url.path.split("/")[2] == path.split("/")[0] %}aria-current="page"{% endif %}>{{ display.icon(icon) }}{{ label }}</a>
      {% endfor %}
    </nav>
    <div class="account">
      {{ display.avatar(administrator) }}
      <div class="grow"><strong>{{ administrator.name }}</strong><br><a class="detail" href="/admin/password">Change password</a></div>
      {% call controls.post("/admin/sign-out") %}{{ controls.icon_button("Sign out", "sign-out") }}{% endcall %}
    </div>
  </aside>
  <main id="content" class="content stack">
    {% block back %}{% endblock %}
    <header class="page-header spread">
      <div>
        <h1>{{ self.title() }}</h1>
        <p>{% block description %}{% endblock %}</p>
      </div>
      <div class="cluster">{% block actions %}{% endblock %}</div>
    </header>
    {% block tabs %}{% endblock %}
    {{ display.messages() }}
    {% block content required %}{% endblock %}
  </main>
</div>
{% endblock %}
