"""Problems that an import reports by line, and errors that refuse the whole file."""

from dataclasses import dataclass

from kitpoint.errors import ApiError, PayloadTooLargeError, UnprocessableError


@dataclass(frozen=True)
class ImportProblem:
    code: str
    message: str
    line: int | None = None
    field: str | None = None
    value: str | None = None
    other_line: int | None = None
    limit: int | None = None


class ImportProblemError(Exception):
    """A problem that leaves the rest of the file unreadable."""

    def __init__(self, problem: ImportProblem) -> None:
        super().__init__(problem.message)
        self.problem = problem


class CellError(ValueError):
    """A cell's text is not a valid value of its column."""

    def __init__(self, code: str, requirement: str, limit: int | None = None) -> None:
        super().__init__(requirement)
        self.code = code
        self.limit = limit


def build_unreadable_file_error(reason: str) -> ApiError:
    return UnprocessableError("unreadable_file", f"Cannot read the file: {reason}.")


def build_limit_error(code: str, unit: str, limit: int) -> ApiError:
    return PayloadTooLargeError(code, f"The file has more than {limit} {unit}.", {"limit": limit})
