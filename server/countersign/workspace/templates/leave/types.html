{% extends "leave/layout.html" %}
{% block actions %}{{ controls.link_button("Add leave type", "/admin/leave/types/new", "primary", "add") if leave_types }}{% endblock %}
{% block content %}
{% if leave_types %}
<div class="columns">
  <section class="card stack">
    {{ display.card_header("Leave types", "The first one is shown on everyone’s Home screen.") }}
    <ol class="rows">
      {% for leave_type in leave_types %}
      {% set path = "/admin/leave/types/" ~ leave_type.id %}
      <li>
        {{ display.media(display.tile("sun", "warning"), leave_type.name, [
          leave_type.default_entitlement | count_of("day", "days") ~ " a year",
          "up to " ~ leave_type.max_carry_over | number ~ " carried over" if leave_type.max_carry_over else "no carry-over",
          "half days allowed" if leave_type.allow_half_day,
        ] | select | join(" · ")) }}
        <div class="row-actions">
          {% call controls.post(path ~ "/move-up", "row-actions") %}{{ controls.icon_button("Move " ~ leave_type.name ~ " up", "up", loop.first) }}{% endcall %}
          <a class="icon-button" href="{{ path }}" aria-label="Edit {{ leave_type.name }}" title="Edit {{ leave_type.name }}">{{ display.icon("edit") }}</a>
          {{ controls.icon_button("Delete " ~ leave_type.name, "trash", popovertarget="delete-" ~ leave_type.id) }}
          {{ controls.confirmation("delete-" ~ leave_type.id, "Delete " ~ leave_type.name ~ "?", "Everyone’s days of this type are deleted with it, for good. A type that anyone has ever requested cannot be deleted.", path ~ "/delete", "Delete") }}
        </div>
      </li>
      {% endfor %}
    </ol>
  </section>
  <section class="card stack">
    {{ display.card_header("Open a year", "Gives the yearly days to everyone who has none yet, and carries over unused days. You see a preview first, and it is safe to repeat.") }}
    {% for year in [today.year, today.year + 1] %}
    {{ controls.link_button("Open " ~ year, "/admin/leave/open-year?year=" ~ year, icon_name="calendar") }}
    {% endfor %}
  </section>
</div>
{% else %}
{% call display.empty("sun", "No leave types yet", "Add one for each kind of leave that has its own balance, such as annual leave or sick leave.", "warning") %}
{{ controls.link_button("Add leave type", "/admin/leave/types/new", "primary", "add") }}
{% endcall %}
{% endif %}
{% endblock %}
