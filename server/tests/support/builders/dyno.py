from uuid import UUID

from tests.support.builders.mutations import build_mutation


def build_create_dyno_run(*, job_id: UUID, **overrides) -> dict:
    defaults = {
        "job_id": job_id,
        "peak_power_kw": "168",
        "peak_torque_nm": "342",
        "at_rpm": None,
        "note": None,
        "photo_id": None,
    }
    return build_mutation("dynoRun.create", **(defaults | overrides))
