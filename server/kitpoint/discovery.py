"""Imports of whole packages, so that a new model, route, task or command needs no registration."""

import pkgutil
from importlib import import_module
from types import ModuleType


def import_submodules(package_name: str) -> list[ModuleType]:
    package = import_module(package_name)
    return [
        import_module(f"{package_name}.{module.name}")
        for module in pkgutil.iter_modules(package.__path__)
    ]
