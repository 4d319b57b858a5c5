"""Runs a mixed workload on a loopback installation while its parts fail, then checks the stored data."""
