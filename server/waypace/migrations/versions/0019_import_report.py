"""What an import's report says about a guessed sport and about a row's file."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.add_column(
        "import_items",
        sa.Column("is_sport_guessed", sa.Boolean, nullable=False, server_default=sa.false()),
    )
    op.add_column("import_items", sa.Column("file_error", sa.Text))
    # An archive's entries now come newest first, so an unfinished import starts again.
    op.execute(
        "UPDATE file_imports SET entry_count = NULL, processed_count = 0, expansion_bytes = 0 "
        "WHERE finished_at IS NULL"
    )
