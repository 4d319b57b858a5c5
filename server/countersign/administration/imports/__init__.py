"""Imports of people, balances and holidays: read the file, plan the changes, apply the plan."""
