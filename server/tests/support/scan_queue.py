class FakeScanQueue:
    """Records requests. A test runs a scan by calling its function."""

    def __init__(self):
        self.scan_names: list[str] = []

    def enqueue_scan(self, scan_name: str) -> None:
        self.scan_names.append(scan_name)
