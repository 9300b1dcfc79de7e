from apiflask import APIBlueprint, abort

from hutline.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = APIBlueprint("sync", __name__)


@blueprint.post("/sync")
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
@blueprint.doc(operation_id="pushRecords", security="BearerAuth", responses=[400, 413])
def push_records(body: PushRequest) -> PushResponse:
    abort(501)


@blueprint.get("/sync")
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
@blueprint.doc(operation_id="pullRecords", security="BearerAuth", responses=[400])
def pull_records(query: PullQuery) -> PullResponse:
    abort(501)
