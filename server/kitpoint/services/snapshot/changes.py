"""Which rows changed between two PostgreSQL snapshots.

A timestamp or a sequence would miss a row whose transaction commits after a later one. A snapshot
lists the transactions that were still in progress, so the next delta picks their rows up.
"""

from dataclasses import dataclass

from sqlalchemy import BigInteger, ColumnElement, literal, text

from kitpoint.extensions import db
from kitpoint.models.change_tracking import ChangeTracked

# Transaction ids compare only within one history of the database. A physical restore or a failover
# restarts the server; a logical restore, in place or elsewhere, gives the tables new files.
READ_POSITION = text("""
    SELECT pg_current_snapshot()::text AS snapshot,
           concat_ws(' ', extract(epoch FROM pg_postmaster_start_time()),
                     pg_relation_filepath('stock'), pg_relation_filepath('movements')) AS history_id
""")


@dataclass(frozen=True)
class DatabasePosition:
    # The text form of a `pg_snapshot`: "xmin:xmax:xip,xip".
    snapshot: str
    history_id: str


@dataclass(frozen=True)
class ChangeWindow:
    """The transactions that the snapshot `until` sees and the snapshot `since` does not."""

    since: str
    until: str

    def build_condition(self, model: type[ChangeTracked]) -> ColumnElement[bool]:
        first_unseen_id, in_progress_ids = parse_snapshot(self.since)
        next_id, _ = parse_snapshot(self.until)
        # The upper bound skips restored rows that carry the higher ids of another cluster.
        return model.change_txid.between(
            literal(first_unseen_id, BigInteger), literal(next_id - 1, BigInteger)
        ) | model.change_txid.in_(in_progress_ids)


def read_database_position() -> DatabasePosition:
    return DatabasePosition(**db.session.execute(READ_POSITION).one()._asdict())


def parse_snapshot(snapshot: str) -> tuple[int, list[int]]:
    """Return `xmax`, from which on no transaction is visible, and the ids in progress below it."""
    _xmin, xmax, in_progress = snapshot.split(":")
    return int(xmax), [int(txid) for txid in in_progress.split(",") if txid]
