{% extends "layouts/workspace.html" %}
{% set upload_path = "/admin/imports/" ~ upload.kind %}
{% set is_holidays = upload.kind == "holidays" %}
{% block title %}Check the import{% endblock %}
{% block back %}{{ display.back("Imports", upload_path) }}{% endblock %}
{% block description %}{{ upload.file_name }} · Nothing has changed yet.{% endblock %}
{% block content %}
<div class="grid">
  {{ display.figure("New", plan.count_changes(is_new=true)) }}
  {{ display.figure("Updated", plan.count_changes(is_new=false)) if not is_holidays }}
  {{ display.figure("Already up to date", plan.unchanged_count) }}
  {{ display.figure("Problems", plan.problems | length, is_negative=plan.problems) }}
</div>
{% if upload.table.ignored_headers %}{{ display.banner("These columns are ignored: " ~ upload.table.ignored_headers | join(", ") ~ ".") }}{% endif %}
{% if is_holidays and plan.other_year_count %}{{ display.banner(plan.other_year_count | count_of("day", "days") ~ " outside " ~ upload.year ~ " will be left out.") }}{% endif %}
{% if plan.problems %}
<section class="card stack">
  {% call display.card_header("Fix these rows, then upload the file again", "Showing the first " ~ row_limit ~ "." if plan.problems | length > row_limit) %}
  {{ controls.link_button("Upload again", upload_path, "primary", "upload") }}
  {% endcall %}
  <ul class="rows">
    {% for problem in (plan.problems | sort)[:row_limit] %}
    <li>{{ display.pill("Row " ~ problem.row_number, "danger") }}<span class="grow">{{ problem.message }}</span></li>
    {% endfor %}
  </ul>
</section>
{% elif not plan.changes %}
{% call display.empty("check", "Nothing to change", "Countersign already has everything in this file.", "success") %}{{ controls.link_button("Choose another file", upload_path) }}{% endcall %}
{% else %}
{% call controls.post(request.url.path, "card stack") %}
{% if is_holidays %}
{% call display.card_header("Which of these are days off?", "Calendars often include days that people still work. Untick those.") %}{{ controls.button("Import ticked days", "primary") }}{% endcall %}
<ul class="rows">
  {% for day, name in plan.names_by_date | dictsort %}
  <li>{{ controls.checkbox("selected_dates", name, true, day | date("full"), value=day) }}</li>
  {% endfor %}
</ul>
{% else %}
{% call display.card_header("What will change", "Showing the first " ~ row_limit ~ ", updates first." if plan.changes | length > row_limit) %}
{{ controls.button("Import " ~ (plan.changes | length | count_of("person", "people") if upload.kind == "people" else plan.changes | length | count_of("balance", "balances")), "primary") }}
{% endcall %}
<ul class="rows">
  {% for change in (plan.changes | sort(attribute="is_new"))[:row_limit] %}
  <li>
    {{ display.media("", change.subject, change.description) }}
    <span class="detail">Row {{ change.row_number }}</span>
    {{ display.pill("New", "success") if change.is_new else display.pill("Update", "info") }}
  </li>
  {% endfor %}
</ul>
{% endif %}
{% endcall %}
{% endif %}
{% endblock %}
