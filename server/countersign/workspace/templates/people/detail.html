{% extends "layouts/workspace.html" %}
{% set path = "/admin/people/" ~ user.id %}
{% block title %}{{ user.name }}{% endblock %}
{% block back %}{{ display.back("People", "/admin/people") }}{% endblock %}
{% block description %}{{ user.email }}{% endblock %}
{% block actions %}
{{ controls.link_button("Leave balances", "/admin/leave/balances/" ~ user.id, icon_name="sun") }}
{{ controls.link_button("Audit log", "/admin/records/audit?target=" ~ user.id, icon_name="archive") }}
{% endblock %}
{% block content %}
<div class="columns">
  {% call controls.post(path, "card stack") %}
  {{ display.card_header("Profile") }}
  {% include "people/profile_fields.html" %}
  <div>{{ controls.button("Save changes", "primary") }}</div>
  {% endcall %}
  <div class="stack">
    <section class="card stack">
      {% call display.card_header("Access") %}{{ display.account_status(status) }}{% endcall %}
      {% if not user.is_active %}
      <p class="muted">They cannot sign in. Their flows and leave stay on record.</p>
      {% call controls.post(path ~ "/reactivate") %}{{ controls.button("Reactivate") }}{% endcall %}
      {% else %}
      {% if status == "invited" %}
      <p class="muted">Their temporary password works until {{ user.temporary_password_expires_at | datetime }}.</p>
      {% elif status == "invitation_refused" %}
      <p class="muted">The mail server refused the invitation. Check their address, then invite them again.</p>
      {% endif %}
      {% if status not in ("active", "invitation_queued") %}
      {% call controls.post(path ~ "/invitation", "stack") %}{{ controls.button("Email an invitation", icon_name="mail") }}{% endcall %}
      {% endif %}
      {% if user.id != administrator.id %}
      {{ controls.button("Issue temporary password", icon_name="key", popovertarget="issue-password") }}
      {{ controls.confirmation("issue-password", "Issue a temporary password?", "It replaces any password that " ~ user.name ~ " has and signs them out everywhere. You will see it once.", path ~ "/temporary-password", "Issue password", "primary") }}
      {% endif %}
      {{ controls.link_button("Deactivate", path ~ "/deactivate", "danger") }}
      {% endif %}
    </section>
    <section class="card stack">
      {{ display.card_header("Devices", "" if devices else "They are not signed in anywhere.") }}
      {% if devices %}
      <ul class="rows">
        {% for device in devices %}
        <li>
          {{ display.media(display.tile("laptop" if device.platform == "web" else "phone"), device.label, ("Trusted · " if device.is_trusted else "") ~ device.last_seen_at | datetime) }}
          {{ controls.icon_button("Revoke " ~ device.label, "trash", popovertarget="revoke-" ~ device.id) }}
          {{ controls.confirmation("revoke-" ~ device.id, "Revoke " ~ device.label ~ "?", "It is signed out at once, and needs a new code to sign in again.", path ~ "/devices/" ~ device.id ~ "/revoke", "Revoke") }}
        </li>
        {% endfor %}
      </ul>
      {% endif %}
    </section>
  </div>
</div>
{% endblock %}
