from uuid import UUID


def get_jobs_topic(shop_id: UUID) -> str:
    return f"shop/{shop_id}/jobs"


def get_changes_topic(shop_id: UUID) -> str:
    return f"shop/{shop_id}/changes"


def list_shop_topics(shop_id: UUID) -> list[str]:
    return [get_jobs_topic(shop_id), get_changes_topic(shop_id)]
