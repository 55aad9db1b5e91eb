"""Text search that ignores case and accents."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_, true


def build_search_filter(
    term: str, *search_columns: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Match rows where each word of `term` occurs in one of `search_columns`.

    The columns come from `create_search_column`. `strpos` has no wildcards to escape.
    """
    return and_(
        true(),
        *(
            or_(*(func.strpos(column, func.fold_text(word)) > 0 for column in search_columns))
            for word in term.split()
        ),
    )
