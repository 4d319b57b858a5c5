{% extends "layouts/workspace.html" %}
{% block title %}{{ user.name }}{% endblock %}
{% block back %}{{ display.back("Balances", "/admin/leave/balances?year=" ~ year) }}{% endblock %}
{% block description %}Leave balances for {{ year }}, in days.{% endblock %}
{% block actions %}{{ display.year_stepper(year) }}{% endblock %}
{% block content %}
{% if leave_types %}
{% if user.is_active and balances | length < leave_types | length %}
{% call controls.post("/admin/leave/balances/" ~ user.id ~ "/yearly-days?year=" ~ year, "card spread") %}
{{ display.media(display.tile("calendar", "accent"), ("Some leave types have" if balances else "They have") ~ " no balance for " ~ year, "Each missing balance gets a full year’s days, which you can then change.") }}
{{ controls.button("Give yearly days") }}
{% endcall %}
{% endif %}
<div class="columns">
  <div class="stack">
    <div class="card table-card">
      <table>
        <thead><tr><th>Leave type</th>{% for label in ["Entitled", "Used", "Pending", "Available"] %}<th class="numeric">{{ label }}</th>{% endfor %}</tr></thead>
        <tbody>
          {% for leave_type in leave_types %}
          {% set balance = balances.get((user.id, leave_type.id, year)) %}
          <tr>
            <td class="main-cell">{{ display.media(display.tile("sun", "warning"), leave_type.name, balance.carried_over | number ~ " carried over from " ~ (year - 1) if balance and balance.carried_over) }}</td>
            {% for name in ["entitled", "used", "pending"] %}<td class="numeric" data-label="{{ name | capitalize }}">{{ balance[name] | number if balance else 0 }}</td>{% endfor %}
            <td class="numeric" data-label="Available"><strong {% if balance and balance.available < 0 %}class="negative"{% endif %}>{{ balance.available | number if balance else 0 }}</strong></td>
          </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    <p class="detail">Every change and its reason is in <a href="/admin/records/audit?target={{ user.id }}">their audit log</a>.</p>
  </div>
  <div class="stack">
    {% call controls.post("/admin/leave/balances/" ~ user.id ~ "?year=" ~ year, "card stack") %}
    {{ display.card_header("Change a balance") }}
    {{ controls.select("leave_type_id", "Leave type", leave_type_names) }}
    {{ controls.select("operation", "Change", {"add": "Add days", "subtract": "Take days away", "set": "Set the entitlement to"}) }}
    {{ controls.input("days", "Days", inputmode="decimal", autocomplete="off") }}
    {{ controls.textarea("reason", "Reason", rows=2, hint="Needed when you add or take away days.") }}
    {{ controls.button("Save balance", "primary") }}
    {% endcall %}
  </div>
</div>
{% else %}
{% call display.empty("sun", "No leave types yet", "Balances belong to a leave type, so add one first.", "warning") %}{{ controls.link_button("Add leave type", "/admin/leave/types/new", "primary", "add") }}{% endcall %}
{% endif %}
{% endblock %}
