"""Business rules. The route, task or command that calls a service commits.

A service commits only what must outlast its own error, such as a rejected movement, or before it
waits for the mail server or reads in another isolation level.
"""
