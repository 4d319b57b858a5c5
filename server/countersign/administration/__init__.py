"""Use cases of the organization administrator. Functions only flush; the caller commits."""
