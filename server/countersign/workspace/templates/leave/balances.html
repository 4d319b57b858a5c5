{% extends "leave/layout.html" %}
{% block actions %}{{ controls.link_button("Import balances", "/admin/imports/balances", icon_name="upload") }}{% endblock %}
{% block content %}
<div class="spread">{{ display.year_stepper(year) }}{{ controls.search("Search by name or email", {"year": year}) }}</div>
{% if not leave_types %}
{% call display.empty("sun", "No leave types yet", "Balances belong to a leave type, so add one first.", "warning") %}{{ controls.link_button("Add leave type", "/admin/leave/types/new", "primary", "add") }}{% endcall %}
{% elif not people.items %}
{% call display.empty("search", "Nobody found", "Check the spelling, or search by email.") %}{{ controls.link_button("Show everyone", "/admin/leave/balances?year=" ~ year) }}{% endcall %}
{% else %}
{% if balances | length < people.items | length * leave_types | length %}
{% call display.banner("Some people have no balance for " ~ year ~ ".") %}<a href="/admin/leave/open-year?year={{ year }}">Open {{ year }}</a> to give them their yearly days.{% endcall %}
{% endif %}
<div class="card table-card">
  <table>
    <thead><tr><th>Days available</th>{% for leave_type in leave_types %}<th class="numeric">{{ leave_type.name }}</th>{% endfor %}</tr></thead>
    <tbody>
      {% for user in people.items | map(attribute="user") %}
      <tr>
        <td class="main-cell">{{ display.media(display.avatar(user), user.name, user.email, "/admin/leave/balances/" ~ user.id ~ "?year=" ~ year) }}</td>
        {% for leave_type in leave_types %}
        {% set balance = balances.get((user.id, leave_type.id, year)) %}
        <td class="numeric nowrap" data-label="{{ leave_type.name }}">
          {% if balance %}
          <strong {% if balance.available < 0 %}class="negative"{% endif %}>{{ balance.available | number }}</strong> <span class="detail">of {{ balance.entitled | number }}</span>
          {% else %}
          <span class="detail">None</span>
          {% endif %}
        </td>
        {% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ display.pagination(people) }}
{% endif %}
{% endblock %}
