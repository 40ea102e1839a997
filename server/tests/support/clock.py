from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 12, 12, tzinfo=UTC)


def get_time(*, minutes: float) -> datetime:
    """Return `START_TIME` plus `minutes`, which is negative for a past time."""
    return START_TIME + timedelta(minutes=minutes)


class FakeClock:
    def __init__(self):
        self._now = START_TIME

    def __call__(self) -> datetime:
        return self._now

    def advance_time(self, duration: timedelta) -> None:
        self._now += duration
