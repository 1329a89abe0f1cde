from waypace.kit.errors import ForbiddenError
from waypace.users.models import User


def require_premium(user: User) -> None:
    if not user.has_premium():
        raise ForbiddenError("premium_until must be in the future", code="premium_required")
