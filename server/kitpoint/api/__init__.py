"""Request parsing, access control and OpenAPI, all derived from view annotations."""
