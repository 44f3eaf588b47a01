from dataclasses import dataclass
from enum import StrEnum


class ProblemKind(StrEnum):
    ALTERED = "altered"
    MISSING = "missing"
    # A row that no audit entry covers.
    UNAUDITED = "unaudited"


@dataclass(frozen=True)
class AuditProblem:
    kind: ProblemKind
    # An AuditEntity value, "entry" for the chain itself, or "file".
    entity: str
    # A row id, a sequence number or range, or a media key.
    identifier: str
    detail: str
    sequence: int | None = None

    def __str__(self) -> str:
        return f"{self.kind} {self.entity} {self.identifier}: {self.detail}"


@dataclass(frozen=True)
class AuditProgress:
    """Counts audit entries and files."""

    checked: int
    total: int
