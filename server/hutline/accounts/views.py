"""Account endpoints. The limits per IP address leave room for a hut's shared Wi-Fi."""

from collections.abc import Callable

from apiflask import APIBlueprint
from flask import Response, request

from hutline.accounts.authentication import get_principal, require_token
from hutline.accounts.mail_templates import DEFAULT_LANGUAGE, LANGUAGES
from hutline.accounts.password_reset import replace_password
from hutline.accounts.rate_limits import get_email_key, get_user_key, limiter
from hutline.accounts.schemas import (
    DeleteAccountRequest,
    LoginRequest,
    RegisterRequest,
    ResetCodeRequest,
    ResetPasswordRequest,
    TokenResponse,
)
from hutline.accounts.sessions import (
    create_session,
    create_session_from_credentials,
    renew_session,
    revoke_session,
)
from hutline.accounts.tasks import send_deletion_receipt, send_reset_code
from hutline.accounts.users import create_user, delete_user

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/register")
@limiter.limit("20/hour")
@blueprint.input(RegisterRequest, arg_name="body")
@blueprint.output(TokenResponse, status_code=201)
@blueprint.doc(operation_id="registerUser", responses=[400, 409, 429])
def register_user(body: RegisterRequest) -> TokenResponse:
    """Create an account and sign in."""
    return create_session(create_user(body.email, body.password))


@blueprint.post("/auth/login")
@limiter.limit("60 per 15 minutes")
@limiter.limit("10 per 15 minutes", key_func=get_email_key)
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(TokenResponse)
@blueprint.doc(operation_id="logIn", responses=[400, 401, 429])
def log_in(body: LoginRequest) -> TokenResponse:
    """Create a session for this device."""
    return create_session_from_credentials(body.email, body.password)


@blueprint.post("/auth/logout")
@require_token
@limiter.limit("60/hour", key_func=get_user_key)
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="logOut", security="BearerAuth", responses=[429])
def log_out() -> Response:
    """Revoke every token of this device's session."""
    revoke_session(get_principal().session_id)
    return Response(status=204)


@blueprint.post("/auth/renew")
@require_token
@limiter.limit("60/hour", key_func=get_user_key)
@blueprint.output(TokenResponse)
@blueprint.doc(operation_id="renewToken", security="BearerAuth", responses=[429])
def renew_token() -> TokenResponse:
    """Extend this device's session to 90 days from now."""
    return renew_session(get_principal())


@blueprint.post("/auth/reset-code")
@limiter.limit("20/hour")
@limiter.limit("5/hour", key_func=get_email_key)
@blueprint.input(ResetCodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="requestResetCode", responses=[400, 429])
def request_reset_code(body: ResetCodeRequest) -> Response:
    """Mail a reset code if the email has an account. The response is the same if it has none."""
    return respond_then_enqueue_mail(send_reset_code.delay, body.email)


@blueprint.post("/auth/reset-password")
@limiter.limit("60/hour")
@blueprint.input(ResetPasswordRequest, arg_name="body")
@blueprint.output(TokenResponse)
@blueprint.doc(operation_id="resetPassword", responses=[400, 429])
def reset_password(body: ResetPasswordRequest) -> TokenResponse:
    """Set a new password, sign in this device and sign out the others."""
    return replace_password(body.email, body.code, body.password)


@blueprint.delete("/account")
@require_token
@limiter.limit("10/hour", key_func=get_user_key)
@blueprint.input(DeleteAccountRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="deleteAccount", security="BearerAuth", responses=[400, 403, 429])
def delete_account(body: DeleteAccountRequest) -> Response:
    """Delete the account with all of its records and sessions."""
    email = get_principal().email
    delete_user(email, body.password)
    return respond_then_enqueue_mail(send_deletion_receipt.delay, email)


def respond_then_enqueue_mail(enqueue_task: Callable[[str, str], object], email: str) -> Response:
    """Without Redis the task runs in this process, and its duration would reveal an account."""
    language = request.accept_languages.best_match(LANGUAGES, default=DEFAULT_LANGUAGE)
    response = Response(status=204)
    response.call_on_close(lambda: enqueue_task(email, language))
    return response
