"""The `syncEpoch` that phones see. A new value means that the database was restored."""

from sqlalchemy import Uuid, cast, func, literal_column, select, update

from waypace.sync.models import SyncState

# A dump preserves neither the id of the transaction that wrote the row (`xmin`) nor the id of the
# cluster, so restoring one changes the epoch without a further step. VACUUM preserves both.
SYNC_EPOCH_QUERY = select(
    cast(
        func.md5(
            func.concat(
                SyncState.sync_epoch,
                literal_column("sync_state.xmin"),
                literal_column("(pg_control_system()).system_identifier"),
            )
        ),
        Uuid,
    )
)

# A physical backup or a disk snapshot preserves both ids, so its restore needs this statement.
RESET_SYNC_EPOCH_STATEMENT = update(SyncState).values(sync_epoch=func.gen_random_uuid())
