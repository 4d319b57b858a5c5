"""Accounts, reporting lines and invitations."""
