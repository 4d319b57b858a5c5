{% extends "layouts/workspace.html" %}
{% block title %}Home{% endblock %}
{% block description %}{{ administrator.organization.name }} · {{ today | date("full") }}{% endblock %}
{% block content %}
{% set steps = [
  (overview.has_people, "people", "Add your people", "Import a spreadsheet of names, emails and managers.", "/admin/imports/people", "Import people"),
  (overview.has_fallback_approver, "building", "Choose a fallback approver", "They decide for anyone who has no manager. Check your time zone and weekend too.", "/admin/organization", "Open settings"),
  (overview.form_count > 0, "document", "Publish a form", "Start from a template and say who approves it.", "/admin/forms/new", "Choose a template"),
  (overview.has_balances, "sun", "Set up leave", "Add your leave types, then give everyone their days for " ~ today.year ~ ".", "/admin/leave", "Set up leave"),
  (overview.has_holidays, "calendar", "Add public holidays", "They are not counted as leave. Import a calendar or a spreadsheet.", "/admin/imports/holidays", "Import holidays"),
  (overview.has_invited, "mail", "Invite everyone", "Each person gets an email with a temporary password for the app.", "/admin/people?show=not_joined", "Invite people"),
] %}
{% set open_steps = steps | rejectattr("0") | list %}
{% if overview.pending_flow_count or not open_steps %}
<section class="summary-card spread">
  <div>
    <span class="figure-label">Pending flows</span>
    <span class="figure">{{ overview.pending_flow_count | number }}</span>
    <p>{{ "The oldest was submitted " ~ overview.oldest_submitted_at | age ~ " ago" if overview.oldest_submitted_at else "Nothing is waiting for a decision" }}</p>
  </div>
  <a class="button" href="/admin/records">Review{{ display.icon("forward") }}</a>
</section>
{% else %}
<section class="summary-card spread">
  <div>
    <span class="figure-label">Set-up steps done</span>
    <span class="figure">{{ steps | length - open_steps | length }} of {{ steps | length }}</span>
    <p>Next: {{ open_steps[0][2] | lower }}</p>
  </div>
  <a class="button" href="{{ open_steps[0][4] }}">Continue{{ display.icon("forward") }}</a>
</section>
{% endif %}
{% if overview.has_people %}
<div class="grid">
  {{ display.figure("People", overview.people_counts.current, "/admin/people") }}
  {{ display.figure("Not joined yet", overview.people_counts.not_joined, "/admin/people?show=not_joined") }}
  {{ display.figure("Published forms", overview.form_count, "/admin/forms") }}
</div>
{% endif %}
{% if open_steps %}
<section class="card stack">
  {{ display.card_header("Get ready to go live") }}
  <ol class="rows">
    {% for is_done, icon, title, detail, href, label in steps %}
    <li>
      {{ display.media(display.tile("check", "success") if is_done else display.tile(icon, "accent"), title, detail) }}
      {{ display.pill("Done", "success") if is_done else controls.link_button(label, href) }}
    </li>
    {% endfor %}
  </ol>
</section>
{% else %}
<section class="card stack">
  {% call display.card_header("Recent activity") %}<a href="/admin/records/audit">See all</a>{% endcall %}
  <ul class="rows">
    {% for record in recent_records %}
    <li>
      {{ display.media(
        display.avatar(record.actor) if record.actor else display.tile("archive"),
        record.title,
        [record.actor.name if record.actor, record.subject or record.details | join(" · ")] | select | unique | join(" · "),
      ) }}
      <span class="detail">{{ record.created_at | datetime }}</span>
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}
{% endblock %}
