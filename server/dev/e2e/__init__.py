"""The server of the Playwright tests: the API, the worker and a mailbox, on a database of their own."""
