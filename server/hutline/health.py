from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from hutline.database import db
from hutline.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(operation_id="getHealth", responses=[503])
def get_health() -> Health:
    """Check that the server can reach its database."""
    db.session.execute(select(1))
    return Health(status="ok")
