from uuid import UUID


class MemoryMediaStore:
    def __init__(self) -> None:
        self.files: dict[tuple[UUID, str], bytes] = {}

    def write(self, org_id: UUID, key: str, data: bytes) -> None:
        self.files[org_id, key] = data

    def read(self, org_id: UUID, key: str) -> bytes | None:
        return self.files.get((org_id, key))
