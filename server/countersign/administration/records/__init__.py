"""The audit log, pending flows and CSV exports."""
