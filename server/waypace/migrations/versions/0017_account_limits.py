"""The storage quota, an archive's limit across runs, and exports that are built in time slices."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    # Existing accounts get null, so their first write measures them.
    op.add_column("users", sa.Column("storage_bytes", sa.BigInteger))
    op.alter_column("users", "storage_bytes", server_default="0")
    op.add_column(
        "file_imports",
        sa.Column("expansion_bytes", sa.BigInteger, nullable=False, server_default="0"),
    )
    op.drop_column("account_exports", "heartbeat_at")
