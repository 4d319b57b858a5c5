"""The administrator's server-rendered pages at /admin."""
