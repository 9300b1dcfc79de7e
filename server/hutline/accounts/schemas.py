from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from hutline.schemas import ApiModel, Timestamp, WithoutNul

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256
RESET_CODE_LENGTH = 8


def normalize_email(email: str) -> str:
    """Reject a non-ASCII local part, to which Flask-Mail could never send a reset code."""
    local_part, _, _ = email.rpartition("@")
    if not local_part.isascii():
        raise ValueError("the part before the @ must be ASCII")
    return email.lower()


Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(normalize_email)]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH), WithoutNul]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), WithoutNul
]


class RegisterRequest(ApiModel):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Password


class ResetCodeRequest(ApiModel):
    email: Email


class ResetPasswordRequest(ApiModel):
    email: Email
    code: str = Field(pattern=rf"^[0-9]{{{RESET_CODE_LENGTH}}}$")
    password: NewPassword


class DeleteAccountRequest(ApiModel):
    password: Password


class TokenResponse(ApiModel):
    token: str
    expires_at: Timestamp
    user_id: UUID
    email: str
