{% extends "leave/layout.html" %}
{% block actions %}{{ controls.link_button("Import holidays", "/admin/imports/holidays", icon_name="upload") }}{% endblock %}
{% block content %}
<div class="cluster">{{ display.year_stepper(year) }}</div>
<div class="columns">
  {% if holidays %}
  <section class="card">
    <ul class="rows">
      {% for holiday in holidays %}
      <li>
        {{ display.media(display.tile("calendar", "info"), holiday.name, holiday.date | date("full")) }}
        {{ controls.icon_button("Remove " ~ holiday.name, "trash", popovertarget="remove-" ~ holiday.date) }}
        {{ controls.confirmation("remove-" ~ holiday.date, "Remove " ~ holiday.name ~ "?", "Pending and approved leave that includes this day is counted again, and its owners are told.", "/admin/leave/holidays/" ~ holiday.date ~ "/remove", "Remove") }}
      </li>
      {% endfor %}
    </ul>
  </section>
  {% else %}
  {{ display.empty("calendar", "No holidays in " ~ year, "Import your country’s calendar, or add the days one at a time.") }}
  {% endif %}
  {% call controls.post("/admin/leave/holidays?year=" ~ year, "card stack") %}
  {{ display.card_header("Add a holiday", "Anyone with leave on that day gets the day back, and is told.") }}
  {{ controls.input("date", "Date", type="date") }}
  {{ controls.input("name", "Name", autocomplete="off") }}
  {{ controls.button("Add holiday", "primary") }}
  {% endcall %}
</div>
{% endblock %}
