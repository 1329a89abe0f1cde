from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from waypace.users.models import User


def get_local_date(user: User, now: datetime) -> date:
    return now.astimezone(ZoneInfo(user.time_zone)).date()


def get_next_midnight(user: User, now: datetime) -> datetime:
    tomorrow = get_local_date(user, now) + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, ZoneInfo(user.time_zone))
