from typing import Annotated

from pydantic import AfterValidator, Field

from waypace.auth.schemas import AccountRequest, NewEmail, NewPassword, NormalizedEmail, Password
from waypace.kit.schemas import ApiModel


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


Code = Annotated[str, Field(max_length=32), AfterValidator(remove_whitespace)]


class ResetCodeRequest(AccountRequest):
    pass


class PasswordResetRequest(AccountRequest):
    code: Code
    new_password: NewPassword


class EmailCodeRequest(ApiModel):
    email: NormalizedEmail


class EmailConfirmationRequest(EmailCodeRequest):
    code: Code


class EmailChangeRequest(ApiModel):
    email: NewEmail
    current_password: Password


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword
    refresh_token: str = Field(max_length=128, description="The one session that stays valid.")


class AccountDeletionRequest(ApiModel):
    current_password: Password
