"""Text search that ignores case and accents."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    Text,
    and_,
    func,
    or_,
    select,
    true,
    union_all,
)

from kitpoint.extensions import db
from kitpoint.transactions import disable_generic_plans

MAX_LISTED_ID_COUNT = 200


def build_search_filter(
    term: str, *search_columns: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Match rows where each word of `term` occurs in one of `search_columns`.

    The columns come from `create_search_column`. Unlike `strpos`, LIKE has row estimates and can
    use a trigram index.
    """
    return and_(
        true(),
        *(
            or_(*(column.like(build_like_pattern(word)) for column in search_columns))
            for word in term.split()
        ),
    )


def build_like_pattern(word: str) -> ColumnElement[str]:
    # Escaping comes last, because folding turns full-width punctuation into wildcards.
    escaped = func.regexp_replace(func.fold_text(word), r"[%_\\]", r"\\\&", "g", type_=Text)
    return "%" + escaped + "%"


def find_matching_ids(term: str, *models: Any) -> Sequence[UUID] | CompoundSelect[UUID]:
    """Return the ids of the rows of `models` that match `term`, as an operand of `in_`.

    Few ids come as a list, with which the planner uses the index of a column that refers to them.
    With a subquery, it scans the referring table until a page is full, which suits only many ids.
    """
    statement = union_all(
        *(
            select(model.id).where(build_search_filter(term, model.search_text)).correlate(None)
            for model in models
        )
    )
    disable_generic_plans()
    # Under a LIMIT, the planner would expect early matches and skip the trigram index.
    matches = statement.cte().prefix_with("MATERIALIZED")
    ids: Sequence[UUID] = db.session.scalars(select(matches).limit(MAX_LISTED_ID_COUNT + 1)).all()
    return ids if len(ids) <= MAX_LISTED_ID_COUNT else statement
