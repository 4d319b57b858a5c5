"""Drafting and publishing of forms."""
