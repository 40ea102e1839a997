import subprocess
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path


@contextmanager
def run_process(command: Sequence[str], *, cwd: Path) -> Iterator[None]:
    """Run `command`, with this process's environment, until the block ends."""
    with subprocess.Popen(command, cwd=cwd) as process:
        try:
            yield
        finally:
            process.kill()
