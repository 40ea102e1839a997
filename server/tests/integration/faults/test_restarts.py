"""Each acknowledged write reaches another device exactly once, whatever restarts."""

from hoistbook.live_updates.schemas import BrokerCredentials


def test_api_crash_loses_no_write(workload, client, api):
    with workload.run_threads([client]):
        api.kill()
        api.start()

    assert sorted(workload.pulled_line_ids) == sorted(workload.acknowledged_line_ids)


def test_postgres_crash_loses_no_write(workload, client, postgres):
    with workload.run_threads([client]):
        postgres.kill()
        postgres.start()

    assert sorted(workload.pulled_line_ids) == sorted(workload.acknowledged_line_ids)


def test_writes_continue_through_broker_outage(workload, client, mosquitto):
    with workload.run_threads([client]):
        mosquitto.stop()
        workload.wait_for_progress()
        mosquitto.start()

    assert sorted(workload.pulled_line_ids) == sorted(workload.acknowledged_line_ids)


def test_events_resume_after_broker_restart(
    workload, client, mosquitto, connect_device, job
):
    response = client.post("/live-updates/credentials")
    credentials = BrokerCredentials.model_validate(response.json())

    with workload.run_threads([client]):
        mosquitto.stop()
        mosquitto.start()
        event = connect_device(credentials).receive_event()

    assert event.payload["jobId"] == str(job.id)
