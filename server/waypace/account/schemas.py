from typing import Annotated

from pydantic import AfterValidator, Field

from waypace.auth.schemas import NewPassword, NormalizedEmail, Password
from waypace.kit.schemas import ApiModel


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


class ResetCodeRequest(ApiModel):
    email: NormalizedEmail


class PasswordResetRequest(ApiModel):
    email: NormalizedEmail
    code: Annotated[str, Field(max_length=32), AfterValidator(remove_whitespace)]
    new_password: NewPassword


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword
    refresh_token: str = Field(max_length=128, description="The one session that stays valid.")


class AccountDeletionRequest(ApiModel):
    current_password: Password
