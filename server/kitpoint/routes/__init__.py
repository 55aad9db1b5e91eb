"""One blueprint per resource. `create_app` registers the `blueprint` of every module."""
