{% extends "layouts/workspace.html" %}
{% block title %}Records{% endblock %}
{% block description %}What is waiting, what has happened, and files for payroll and finance.{% endblock %}
{% block tabs %}{{ display.tabs("Records", {"/admin/records": "Pending flows", "/admin/records/audit": "Audit log", "/admin/records/exports": "Exports"}) }}{% endblock %}
