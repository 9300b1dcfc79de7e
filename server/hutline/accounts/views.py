from apiflask import APIBlueprint, abort

from hutline.accounts.schemas import (
    DeleteAccountRequest,
    LoginRequest,
    RegisterRequest,
    ResetCodeRequest,
    ResetPasswordRequest,
    TokenResponse,
)

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/register")
@blueprint.input(RegisterRequest, arg_name="body")
@blueprint.output(TokenResponse, status_code=201)
@blueprint.doc(operation_id="registerUser", responses=[400, 409, 429])
def register_user(body: RegisterRequest) -> None:
    abort(501)


@blueprint.post("/auth/login")
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(TokenResponse)
@blueprint.doc(operation_id="logIn", responses=[400, 401, 429])
def log_in(body: LoginRequest) -> None:
    abort(501)


@blueprint.post("/auth/logout")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="logOut", security="BearerAuth", responses=[429])
def log_out() -> None:
    abort(501)


@blueprint.post("/auth/renew")
@blueprint.output(TokenResponse)
@blueprint.doc(operation_id="renewToken", security="BearerAuth", responses=[429])
def renew_token() -> None:
    abort(501)


@blueprint.post("/auth/reset-code")
@blueprint.input(ResetCodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="requestResetCode", responses=[400, 429])
def request_reset_code(body: ResetCodeRequest) -> None:
    abort(501)


@blueprint.post("/auth/reset-password")
@blueprint.input(ResetPasswordRequest, arg_name="body")
@blueprint.output(TokenResponse)
@blueprint.doc(operation_id="resetPassword", responses=[400, 429])
def reset_password(body: ResetPasswordRequest) -> None:
    abort(501)


@blueprint.delete("/account")
@blueprint.input(DeleteAccountRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(operation_id="deleteAccount", security="BearerAuth", responses=[400, 403, 429])
def delete_account(body: DeleteAccountRequest) -> None:
    abort(501)
