from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from waypace.kit.schemas import ApiModel

NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(min_length=1, max_length=128)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]


class RegisterRequest(ApiModel):
    email: NormalizedEmail
    password: NewPassword


class SignInRequest(ApiModel):
    email: NormalizedEmail
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=128)


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
