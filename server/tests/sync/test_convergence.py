import random

import pytest

from tests.sync.record_factories import (
    build_checklist_item,
    build_plan,
    build_tombstone,
    edit_record,
)


def generate_batches(seed):
    """Yield edits and deletions of two plans and three items, stamped by skewed clocks."""
    generator = random.Random(seed)
    plans = [build_plan(), build_plan()]
    items = [build_checklist_item(plans[0]) for _ in range(3)]

    def generate_version(time_ms):
        record = generator.choice(plans + items)
        offset_ms = time_ms + generator.randrange(-3_000_000, 3_000_000)
        if generator.random() < 0.35:
            return build_tombstone(record, offset_ms)
        if record["type"] == "plan":
            return edit_record(record, offset_ms, title=f"Edit {offset_ms}")
        return edit_record(record, offset_ms, planId=generator.choice(plans)["id"])

    for batch_index in range(25):
        yield [generate_version(batch_index * 1_000_000) for _ in range(generator.randint(1, 8))]


def apply_records(live_records, pulled_records):
    """Apply a pull as a device does: a plan's tombstone also removes its items."""
    merged = live_records | {record["id"]: record for record in pulled_records}
    deleted_ids = {record["id"] for record in pulled_records if record["deleted"]}
    return {
        record_id: record
        for record_id, record in merged.items()
        if not record["deleted"] and record["data"].get("planId") not in deleted_ids
    }


@pytest.mark.parametrize("seed", [1, 2, 3])
def test_incremental_pulls_always_equal_a_full_pull(device, seed):
    live_records, cursor = {}, None

    for batch in generate_batches(seed):
        device.push_records(*batch)
        page = device.pull_page(cursor)
        live_records, cursor = apply_records(live_records, page["records"]), page["cursor"]

        assert live_records == {
            record["id"]: record for record in device.pull_records() if record["data"]
        }
