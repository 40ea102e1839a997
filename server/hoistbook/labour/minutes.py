import math
from datetime import datetime, timedelta


def calculate_labour_minutes(started_at: datetime, ended_at: datetime) -> int:
    """Round the duration up to whole minutes; a negative duration gives zero."""
    return max(0, math.ceil((ended_at - started_at) / timedelta(minutes=1)))
