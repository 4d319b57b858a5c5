{% extends "layouts/workspace.html" %}
{% block title %}People{% endblock %}
{% block description %}Everyone who can use Countersign, and who they report to.{% endblock %}
{% block actions %}
{{ controls.link_button("Export", "/admin/people/export", icon_name="download") }}
{{ controls.link_button("Import", "/admin/imports/people", icon_name="upload") }}
{{ controls.link_button("Add person", "/admin/people/new", "primary", "add") }}
{% endblock %}
{% block content %}
{% if invitable_count %}
<section class="card spread">
  {{ display.media(display.tile("mail", "accent"), invitable_count | count_of("person has", "people have") ~ " no way to sign in yet", "An invitation emails them a temporary password.") }}
  {{ controls.button("Invite " ~ invitable_count | count_of("person", "people"), popovertarget="invite") }}
  {{ controls.confirmation("invite", "Invite " ~ invitable_count | count_of("person", "people") ~ "?", "Each gets an email with a temporary password that expires. Nobody who already has a working password is affected.", "/admin/people/invitations", "Send invitations", "primary") }}
</section>
{% endif %}
<div class="spread">
  <nav class="cluster" aria-label="Filter">
    {% for value, label in {"current": "Everyone", "not_joined": "Not joined", "administrators": "Administrators", "deactivated": "Deactivated"}.items() %}
    {{ display.chip(label ~ " · " ~ counts[value] | number, "/admin/people?show=" ~ value, show == value) }}
    {% endfor %}
  </nav>
  {{ controls.search("Search by name or email", {"show": show}) }}
</div>
{% if people.items %}
<div class="card table-card">
  <table>
    <thead><tr><th>Name</th><th>Manager</th><th>Role</th><th>Status</th></tr></thead>
    <tbody>
      {% for person in people.items %}
      <tr>
        <td class="main-cell">{{ display.media(display.avatar(person.user), person.user.name, person.user.email, "/admin/people/" ~ person.user.id) }}</td>
        <td data-label="Manager" {% if not person.user.manager %}class="muted"{% endif %}>{{ person.user.manager.name if person.user.manager else "None" }}</td>
        <td data-label="Role" class="muted">{{ "Administrator" if person.user.role == "admin" else "Member" }}</td>
        <td>{{ display.account_status(person.status) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ display.pagination(people) }}
{% else %}
{% call display.empty("search", "Nobody found", "Check the spelling, or try another filter.") %}
<div class="cluster">
  {{ controls.link_button("Show everyone", "/admin/people") }}
  {{ controls.link_button("Search deactivated people", "/admin/people?" ~ {"show": "deactivated", "search": search} | urlencode) if search and counts.deactivated and show != "deactivated" }}
</div>
{% endcall %}
{% endif %}
{% endblock %}
