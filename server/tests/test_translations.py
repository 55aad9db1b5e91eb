from string import Formatter

import pytest

from kitpoint.models.organisation import Language
from kitpoint.services.translations import TRANSLATIONS_DIRECTORY, load_texts

NAMESPACES = sorted(path.stem for path in (TRANSLATIONS_DIRECTORY / Language.ENGLISH).iterdir())


def list_placeholders(language, namespace):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in load_texts(language, namespace).items()
    }


@pytest.mark.parametrize("namespace", NAMESPACES)
@pytest.mark.parametrize("language", [Language.SPANISH, Language.BRAZILIAN_PORTUGUESE])
def test_translation_has_the_keys_and_placeholders_of_english(language, namespace):
    assert list_placeholders(language, namespace) == list_placeholders(Language.ENGLISH, namespace)
