"""Texts for emails and documents, from `kitpoint/translations/<language>/<namespace>.json`."""

import json
from functools import cache
from pathlib import Path

from babel import Locale

from kitpoint.models.item import ONE_SIZE
from kitpoint.models.organisation import Language

TRANSLATIONS_DIRECTORY = Path(__file__).parent.parent / "translations"


def translate(key: str, language: Language, **values: object) -> str:
    """Return the text of "<namespace>.<name>" with `values` in its `{placeholders}`.

    With a `count` value, "<name>_one" and "<name>_other" take precedence over "<name>".
    """
    namespace, _, name = key.partition(".")
    texts = load_texts(language, namespace)
    plural_name = f"{name}_one" if values.get("count") == 1 else f"{name}_other"
    return texts[plural_name if plural_name in texts else name].format(**values)


def translate_size(size: str, language: Language) -> str:
    return translate("reports.one_size", language) if size == ONE_SIZE else size


def get_locale(language: Language) -> Locale:
    return Locale.parse(language, sep="-")


@cache
def load_texts(language: Language, namespace: str) -> dict[str, str]:
    path = TRANSLATIONS_DIRECTORY / language / f"{namespace}.json"
    texts: dict[str, str] = json.loads(path.read_text(encoding="utf-8"))
    return texts
