import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg.errors
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from vendseal.errors import ApiError
from vendseal.settings import Settings


def describe_validation_error(error: ValidationError) -> str:
    first = error.errors()[0]
    field = ".".join(map(str, first["loc"]))
    name = field.upper() if error.title == Settings.__name__ else field
    return f"{name}: {first['msg'].removeprefix('Value error, ')}"


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    """End a command with one line that names the cause, in place of a traceback."""
    try:
        yield
    except ApiError as error:
        sys.exit(error.message)
    except ValidationError as error:
        sys.exit(describe_validation_error(error))
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL; start it or correct DATABASE_URL: {cause}")
    except ProgrammingError as error:
        if not isinstance(error.orig, psycopg.errors.UndefinedTable):
            raise
        sys.exit("The database lacks a table; run `python -m vendseal migrate`.")
