from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.users.models import User
from waypace.users.schemas import UserUpdate, VoiceSettings

# Mirrors src/domain/athlete.ts.
DEFAULT_VOICE_SETTINGS = VoiceSettings(
    enabled=True,
    interval_kind="distance",
    interval_value=1,
    stats=["distance", "duration", "pace"],
    voice_id=None,
)


async def update_profile(
    db_session: AsyncSession, user: User, update: UserUpdate, updated_at: datetime
) -> None:
    """Change each field and voice setting of `update`, unless it was changed after `updated_at`."""
    await db_session.refresh(user, with_for_update={"key_share": True})

    def claim_field(name: str) -> bool:
        is_later = updated_at >= user.edited_at.get(name, updated_at)
        if is_later:
            user.edited_at = user.edited_at | {name: updated_at}
        return is_later

    for name in update.model_fields_set - {"updated_at"}:
        if name == "voice_settings" and update.voice_settings is not None:
            sent_values = update.voice_settings.model_dump(exclude_unset=True)
            values = {
                key: value for key, value in sent_values.items() if claim_field(f"{name}.{key}")
            }
            user.voice_settings = (user.voice_settings or DEFAULT_VOICE_SETTINGS).model_copy(
                update=values
            )
        elif claim_field(name):
            setattr(user, name, getattr(update, name))
