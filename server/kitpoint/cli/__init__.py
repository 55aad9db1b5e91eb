"""Flask commands. `create_app` registers the `blueprint` of every module."""
