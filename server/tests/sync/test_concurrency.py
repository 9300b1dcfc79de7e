from concurrent.futures import ThreadPoolExecutor

from tests.databases import record_statements
from tests.devices import Device
from tests.sync.record_factories import (
    build_plan,
    build_record_of_each_type,
    build_saved_route,
    build_stage,
    edit_record,
)

WRITER_COUNT = 4


def pull_during_writes(app, device, batches_by_writer):
    """Push each writer's batches in its own thread; return every record pulled meanwhile."""

    def push_batches(batches):
        writer = Device(app, device.token)
        for batch in batches:
            writer.push_records(*batch)

    pulled_records, cursor = [], None
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(push_batches, batches) for batches in batches_by_writer]
        is_complete = False
        while not is_complete:
            are_writers_done = all(future.done() for future in futures)
            page = device.pull_page(cursor)
            pulled_records += page["records"]
            cursor = page["cursor"]
            is_complete = are_writers_done and not page["hasMore"]
    for future in futures:
        future.result()
    return pulled_records


def test_concurrent_writers_never_make_a_pull_miss_a_record(app, device):
    batches_by_writer = [
        [[build_saved_route() for _ in range(1 + 5 * writer_index)] for _ in range(15)]
        for writer_index in range(WRITER_COUNT)
    ]

    pulled_records = pull_during_writes(app, device, batches_by_writer)

    assert len({record["id"] for record in pulled_records}) == len(pulled_records) == 510


def test_concurrent_edits_never_mix_two_versions_of_a_plan(app, device):
    plan = build_plan(boundary_kms=(0, 100))
    versions = [
        edit_record(
            plan, km, title=f"Split at {km}", stages=[build_stage(0, km), build_stage(km, 100)]
        )
        for km in range(1, 61)
    ]
    batches_by_writer = [
        [[version] for version in versions[writer_index::WRITER_COUNT]]
        for writer_index in range(WRITER_COUNT)
    ]

    pulled_records = pull_during_writes(app, device, batches_by_writer)

    assert [record for record in pulled_records if record not in versions] == []
    assert pulled_records[-1] == versions[-1]


def test_statement_count_is_independent_of_batch_size(device, engine):
    large_batch = [
        record
        for _ in range(71)
        for record in build_record_of_each_type()
        if record["type"] != "preferences"
    ]

    with record_statements(engine) as small_batch_statements:
        device.push_records(*build_record_of_each_type())
    with record_statements(engine) as large_batch_statements:
        device.push_records(*large_batch)

    assert len(large_batch_statements) == len(small_batch_statements) == 11
