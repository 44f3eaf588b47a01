"""Shorthand for the reports that analytics and invoicing tests push."""

from vendseal_dev.push_rows import make_line, make_task


def make_visit(sealed_at, *task_types, lines=(), corrects=None):
    """Return report content overrides. `sealed_at` is a UTC day or a `YYYY-MM-DDTHH:MM` time."""
    time = f"{sealed_at}:00.000Z" if "T" in sealed_at else f"{sealed_at}T10:00:00.000Z"
    default_task_type = "refill" if lines else "cleaning"
    return {
        "startedAt": time,
        "sealedAt": time,
        "tasks": [make_task(task_type) for task_type in task_types or [default_task_type]],
        "restockLines": [make_line(article, quantity=quantity) for article, quantity in lines],
        "correctsReportId": corrects["id"] if corrects else None,
    }
