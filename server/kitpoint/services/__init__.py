"""Business rules. Services flush; the route, task or command that calls them commits."""
