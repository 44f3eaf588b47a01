from collections import defaultdict
from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vendseal.audit.chain import ChainLink, compute_chain_value, derive_chain_key
from vendseal.audit.findings import AuditProblem, AuditProgress, ProblemKind
from vendseal.audit.models import AuditEntity, AuditEntry
from vendseal.audit.report_checks import (
    check_correction_marks,
    check_reports,
    find_unaudited_reports,
)
from vendseal.audit.state_checks import check_current_state
from vendseal.errors import NotFoundError
from vendseal.media.models import MediaFile
from vendseal.media.service import has_matching_hash
from vendseal.organizations.models import INITIAL_CHAIN_VALUE, Organization
from vendseal.services import Services

CHUNK_SIZE = 500


class ChainChecker:
    """Takes an organization's entries in the order of their sequence numbers."""

    def __init__(self, key: bytes) -> None:
        self._key = key
        self._sequence = 0
        self._chain_value = INITIAL_CHAIN_VALUE

    def check_entry(self, link: ChainLink, chain_value: str) -> Iterator[AuditProblem]:
        if link.sequence > self._sequence + 1:
            yield self._create_gap_problem(link.sequence - 1)
        elif compute_chain_value(self._key, link, self._chain_value) != chain_value:
            detail = f"the entry for {link.entity} {link.entity_id} does not match its chain value"
            yield AuditProblem(
                ProblemKind.ALTERED, "entry", str(link.sequence), detail, link.sequence
            )
        self._sequence, self._chain_value = link.sequence, chain_value

    def check_head(self, organization: Organization) -> Iterator[AuditProblem]:
        head = (organization.audit_sequence, organization.audit_chain_value)
        if organization.audit_sequence > self._sequence:
            yield self._create_gap_problem(organization.audit_sequence)
        elif head != (self._sequence, self._chain_value):
            detail = "the last entry is not the organization's recorded head"
            yield AuditProblem(
                ProblemKind.ALTERED, "entry", str(self._sequence), detail, self._sequence
            )

    def _create_gap_problem(self, last: int) -> AuditProblem:
        first = self._sequence + 1
        identifier = str(first) if first == last else f"{first}-{last}"
        return AuditProblem(ProblemKind.MISSING, "entry", identifier, "the chain has a gap", first)


def load_entry_chunks(session: Session, org_id: UUID) -> Iterator[list[tuple[ChainLink, str]]]:
    query = (
        select(*(getattr(AuditEntry, name) for name in ChainLink._fields), AuditEntry.chain_value)
        .where(AuditEntry.org_id == org_id)
        .order_by(AuditEntry.sequence)
        .execution_options(yield_per=CHUNK_SIZE)
    )
    for rows in session.execute(query).partitions():
        yield [(ChainLink(*row[:-1]), row.chain_value) for row in rows]


def check_files(services: Services, org_id: UUID, keys: Sequence[str]) -> Iterator[AuditProblem]:
    for key in keys:
        data = services.media_store.read(org_id, key)
        if data is None:
            yield AuditProblem(ProblemKind.MISSING, "file", key, "the media store does not have it")
        elif not has_matching_hash(key, data):
            yield AuditProblem(ProblemKind.ALTERED, "file", key, "it has another SHA-256 hash")


def verify_audit(services: Services, org_id: UUID) -> Iterator[AuditProgress | AuditProblem]:
    """Like `verify_snapshot`, in a session of its own."""
    with services.open_snapshot() as session:
        yield from verify_snapshot(session, services, org_id)


def verify_snapshot(
    session: Session, services: Services, org_id: UUID
) -> Iterator[AuditProgress | AuditProblem]:
    """Check the chain, the rows that it covers and every uploaded file.

    It takes no lock, so sync continues. The last item is a progress with `checked == total`.
    """
    organization = session.get(Organization, org_id)
    if organization is None:
        raise NotFoundError(f"Organization {org_id} does not exist.")
    total = sum(
        session.scalars(select(func.count()).where(model.org_id == org_id)).one()
        for model in (AuditEntry, MediaFile)
    )
    checked = 0
    yield AuditProgress(checked, total)

    chain = ChainChecker(derive_chain_key(services.settings))
    last_hashes: dict[str, dict[UUID, str]] = defaultdict(dict)
    for entries in load_entry_chunks(session, org_id):
        report_entries = []
        for link, chain_value in entries:
            yield from chain.check_entry(link, chain_value)
            if link.entity == AuditEntity.REPORT:
                report_entries.append((link, chain_value))
            else:
                last_hashes[link.entity][link.entity_id] = link.content_hash
        yield from check_reports(session, report_entries)
        checked += len(entries)
        yield AuditProgress(checked, total)
    yield from chain.check_head(organization)
    yield from find_unaudited_reports(session, org_id)
    yield from check_correction_marks(session, org_id)
    yield from check_current_state(session, org_id, last_hashes)

    file_keys = select(MediaFile.key).where(MediaFile.org_id == org_id)
    for keys in session.scalars(file_keys.execution_options(yield_per=CHUNK_SIZE)).partitions():
        yield from check_files(services, org_id, keys)
        checked += len(keys)
        yield AuditProgress(checked, total)
    yield AuditProgress(checked, total)
