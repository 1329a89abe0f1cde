from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from waypace.kit.schemas import ApiModel


def reject_encoded_word(email: str) -> str:
    if "=?" in email:
        raise ValueError('email must not contain "=?", which starts an RFC 2047 encoded word')
    return email


NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]
NewEmail = Annotated[NormalizedEmail, AfterValidator(reject_encoded_word)]
Password = Annotated[str, Field(min_length=1, max_length=128)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]


class RegisterRequest(ApiModel):
    email: NewEmail
    password: NewPassword


class AccountRequest(ApiModel):
    """A request about an account by someone who is not signed in."""

    email: NormalizedEmail
    device_token: str | None = Field(
        default=None, max_length=128, description="From this phone's latest `TokenResponse`."
    )


class SignInRequest(AccountRequest):
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=128)


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    device_token: str | None = Field(
        default=None, description="Kept after sign-out. It exempts a phone from others' guesses."
    )
