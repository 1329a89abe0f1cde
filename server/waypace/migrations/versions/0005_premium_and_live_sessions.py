"""Premium and live sessions."""

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    pass  # SLOT
