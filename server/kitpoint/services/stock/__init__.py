"""Stock levels and their append-only ledger."""
