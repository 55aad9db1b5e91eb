"""The data that a device keeps for offline work, served in pages and deltas."""
