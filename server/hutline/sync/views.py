from apiflask import APIBlueprint

from hutline.accounts.authentication import get_principal, require_token
from hutline.accounts.rate_limits import limit_per_account
from hutline.sync.pull import get_changes
from hutline.sync.push import apply_batch
from hutline.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = APIBlueprint("sync", __name__)


@blueprint.post("/sync")
@require_token
@limit_per_account("SYNC_REQUESTS_PER_HOUR")
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
@blueprint.doc(operation_id="pushRecords", security="BearerAuth", responses=[400, 409, 413, 429])
def push_records(body: PushRequest) -> PushResponse:
    """Merge a batch of records. The later updatedAt wins, then the greater mutationId."""
    return apply_batch(get_principal(), body)


@blueprint.get("/sync")
@require_token
@limit_per_account("SYNC_REQUESTS_PER_HOUR")
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
@blueprint.doc(operation_id="pullRecords", security="BearerAuth", responses=[400, 429])
def pull_records(query: PullQuery) -> PullResponse:
    """Get one page of the records that changed after the cursor."""
    return get_changes(get_principal(), query.since, query.limit)
