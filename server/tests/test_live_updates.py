from tests.support.broker import PublishedEvent
from tests.support.builders.customers import build_create_customer
from tests.support.builders.parts import build_create_part_line
from tests.support.sync import (
    commit_mutation,
    commit_mutations,
    pull_page,
    push_mutations,
)


def test_line_change_publishes_next_job_version(admin_client, job, event_publisher):
    events = event_publisher.capture_events()

    commit_mutation(admin_client, build_create_part_line(job_id=job.id))

    expected_payload = {
        "jobId": str(job.id),
        "version": job.version + 1,
        "syncVersion": pull_page(admin_client).sync_version,
    }
    assert events == [PublishedEvent(f"shop/{job.shop_id}/jobs", expected_payload)]


def test_other_records_share_one_changes_event(admin_client, event_publisher):
    events = event_publisher.capture_events()

    commit_mutations(admin_client, [build_create_customer(), build_create_customer()])

    assert [event.topic for event in events] == [f"shop/{admin_client.shop_id}/changes"]


def test_rejected_mutation_publishes_nothing(mechanic_client, event_publisher):
    events = event_publisher.capture_events()

    push_mutations(mechanic_client, [build_create_customer()])

    assert events == []


def test_event_is_published_after_commit(admin_client, event_publisher):
    pages = []
    event_publisher.add_listener(lambda _: pages.append(pull_page(admin_client)))

    customer = commit_mutation(admin_client, build_create_customer())

    assert pages[0].changes.customers == [customer]


def test_credentials_are_granted_for_own_shop(mechanic_client, broker_access_control):
    username = mechanic_client.post("/live-updates/credentials").json()["username"]

    assert broker_access_control.shop_ids_by_username == {
        username: mechanic_client.shop_id
    }
