from hutline.errors import ApiError, ErrorCode


class InvalidCursorError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_CURSOR
    message = "since is not a current cursor of this account; pull again without it"


class ResponseTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE
    message = "the winning versions of this batch exceed the response limit; send fewer records"


class PullRequiredError(ApiError):
    status_code = 409
    code = ErrorCode.PULL_REQUIRED
    message = "this batch would replace a plan that changed after since; pull, then push again"
