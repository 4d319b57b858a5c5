"""Leave types and the balances of many people at once."""
