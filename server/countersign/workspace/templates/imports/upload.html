{% extends "layouts/workspace.html" %}
{% block title %}Imports{% endblock %}
{% block description %}You see a preview first. A file is imported whole or not at all, and importing it again changes nothing.{% endblock %}
{% block tabs %}{{ display.tabs("Imports", {"/admin/imports/people": "People", "/admin/imports/balances": "Leave balances", "/admin/imports/holidays": "Holidays"}) }}{% endblock %}
{% block content %}
<div class="columns">
  {% call controls.post("/admin/imports/" ~ kind, "card stack", enctype="multipart/form-data") %}
  {{ display.card_header("Import " ~ kind) }}
  {{ controls.input("file", "File", type="file", accept=".csv,.xlsx" ~ (",.ics" if kind == "holidays" else ""),
    hint=("A calendar (.ics), " if kind == "holidays" else "") ~ "Excel (.xlsx) or CSV, up to 50,000 rows and 20 MB.") }}
  {% if kind == "people" %}
  {{ controls.hidden("year", today.year) }}
  {% else %}
  <div class="grid">
    {{ controls.select("year", "Year", years, today.year, hint="Days of other years are left out." if kind == "holidays" else "Used for rows that have no year.") }}
    {% if kind == "holidays" %}
    {{ controls.select("date_order", "Date order", {"": "Tell from the file", "day_first": "Day first (25/12)", "month_first": "Month first (12/25)"}, hint="For dates such as 03/04 in a spreadsheet.") }}
    {% endif %}
  </div>
  {% endif %}
  <div>{{ controls.button("Preview import", "primary") }}</div>
  {% endcall %}
  <section class="card stack">
    {{ display.card_header("Columns", "In any order. Other columns are ignored.") }}
    <ul class="rows">
      {% for column in columns if column.description %}
      <li>{{ display.media("", column.label, column.description) }}</li>
      {% endfor %}
    </ul>
    {{ controls.link_button("Download an empty sheet", "/admin/imports/" ~ kind ~ "/template", icon_name="download") }}
  </section>
</div>
{% endblock %}
