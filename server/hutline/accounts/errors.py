from hutline.errors import ApiError, ErrorCode


class InvalidTokenError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED
    message = "the bearer token is missing, invalid, expired or revoked"

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


class EmailTakenError(ApiError):
    status_code = 409
    code = ErrorCode.EMAIL_TAKEN
    message = "an account with this email already exists"


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CREDENTIALS
    message = "the email or the password is incorrect"


class InvalidResetCodeError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_RESET_CODE
    message = "the reset code is incorrect, expired or already used"


class WrongPasswordError(ApiError):
    """Not 401, because the app signs out on 401."""

    status_code = 403
    code = ErrorCode.WRONG_PASSWORD
    message = "the password is incorrect"
