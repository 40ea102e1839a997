class NullEventPublisher:
    """Discards events, for commands that run without a broker."""

    def publish_event(self, topic: str, payload: bytes) -> None:
        pass

    def close(self) -> None:
        pass
