from blinker import Namespace

catalog_changed = Namespace().signal(
    "catalog-changed", doc="Sent after a route's creation, update or deletion is committed."
)
