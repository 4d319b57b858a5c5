{% extends "layouts/workspace.html" %}
{% block title %}Leave{% endblock %}
{% block description %}The kinds of leave that you offer, everyone’s days, and the days off for all.{% endblock %}
{% block tabs %}{{ display.tabs("Leave", {"/admin/leave": "Types", "/admin/leave/balances": "Balances", "/admin/leave/holidays": "Holidays"}) }}{% endblock %}
