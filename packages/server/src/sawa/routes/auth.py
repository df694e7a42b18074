"""Sign-in and sign-out."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Request

from sawa.helpers.digests import compute_keyed_digest
from sawa.helpers.ip_addresses import normalize_client_address
from sawa.jobs.sign_in_codes import send_sign_in_code
from sawa.routes.dependencies import (
    NowDep,
    PendingOrActiveCallerDep,
    RuntimeDep,
    SecretKeyDep,
    SessionDep,
)
from sawa.schemas.sign_in import (
    ChildSignInRequest,
    EmailSignInRequest,
    SignInCodeRequest,
    SignInResponse,
)
from sawa.services.accounts import child_sign_in, sign_in
from sawa.services.accounts.sign_out import sign_out_caller

router = APIRouter(prefix="/auth")


async def get_client_key(request: Request, secret_key: SecretKeyDep) -> str:
    """Identify the client for rate limits without storing its address."""
    address = normalize_client_address(request.client.host if request.client else "")
    return compute_keyed_digest(secret_key, "client", address)


ClientKeyDep = Annotated[str, Depends(get_client_key)]


@router.post("/email", status_code=HTTPStatus.NO_CONTENT)
def request_sign_in_code(
    request: SignInCodeRequest,
    session: SessionDep,
    client_key: ClientKeyDep,
    runtime: RuntimeDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> None:
    sign_in.create_challenge(session, request, client_key, runtime.settings.secret_key, now)
    background_tasks.add_task(runtime.job_queue.enqueue_job, send_sign_in_code, request.id)


@router.post("/email/verify")
def sign_in_with_email(
    request: EmailSignInRequest,
    session: SessionDep,
    client_key: ClientKeyDep,
    secret_key: SecretKeyDep,
    now: NowDep,
) -> SignInResponse:
    return sign_in.sign_in_with_email(session, request, client_key, secret_key, now)


@router.post("/code")
def sign_in_with_child_code(
    request: ChildSignInRequest,
    session: SessionDep,
    client_key: ClientKeyDep,
    secret_key: SecretKeyDep,
    now: NowDep,
) -> SignInResponse:
    return child_sign_in.sign_in_with_child_code(session, request, client_key, secret_key, now)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(session: SessionDep, caller: PendingOrActiveCallerDep, now: NowDep) -> None:
    sign_out_caller(session, caller, now)
