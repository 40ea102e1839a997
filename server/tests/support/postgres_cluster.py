"""A PostgreSQL cluster that a test owns, and may therefore crash or restore."""

import os
import secrets
import shutil
import subprocess
from pathlib import Path

from tests.support.network import find_free_port

SUPERUSER = "postgres"
DATABASE_NAME = "hoistbook"
COMMAND_TIMEOUT_SECONDS = 120


def find_program_directory() -> Path:
    # Debian keeps the server's programs off PATH.
    debian_paths = sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb"))
    initdb_path = shutil.which("initdb") or next(reversed(debian_paths), None)
    if initdb_path is None:
        raise FileNotFoundError("initdb is not on PATH; install the PostgreSQL server")
    return Path(initdb_path).resolve().parent


class PostgresCluster:
    def __init__(self, directory: Path):
        self._directory = directory
        self._port = find_free_port()
        self._password = secrets.token_hex()
        # PostgreSQL refuses to run as root.
        self._system_user = "postgres" if os.geteuid() == 0 else None
        server_url = f"postgresql://{SUPERUSER}:{self._password}@127.0.0.1:{self._port}"
        self._maintenance_url = f"{server_url}/postgres"
        self.database_url = f"{server_url}/{DATABASE_NAME}"

    def initialise_and_start(self) -> None:
        (self._directory / "password").write_text(self._password)
        if self._system_user:
            shutil.chown(self._directory, self._system_user)
        self._run_program(
            "initdb",
            "--pgdata=data",
            f"--username={SUPERUSER}",
            "--pwfile=password",
            "--auth=scram-sha-256",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        )
        self.start()
        self._create_database()

    def start(self) -> None:
        options = f"--options=-h 127.0.0.1 -p {self._port} -k ''"
        self._run_program("pg_ctl", "start", "--pgdata=data", "--log=log", options)

    def kill(self) -> None:
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        if (self._directory / "data/postmaster.pid").exists():
            self._run_program("pg_ctl", "stop", "--pgdata=data", "--mode=immediate")

    def create_backup(self) -> None:
        self._run_program(
            "pg_dump", "--format=custom", "--file=backup", self.database_url
        )

    def restore_backup(self) -> None:
        connection = f"--maintenance-db={self._maintenance_url}"
        self._run_program("dropdb", connection, "--force", DATABASE_NAME)
        self._create_database()
        self._run_program("pg_restore", f"--dbname={self.database_url}", "backup")

    def _create_database(self) -> None:
        connection = f"--maintenance-db={self._maintenance_url}"
        self._run_program("createdb", connection, DATABASE_NAME)

    def _run_program(self, name: str, *arguments: str) -> None:
        subprocess.run(
            [find_program_directory() / name, *arguments],
            cwd=self._directory,
            user=self._system_user,
            timeout=COMMAND_TIMEOUT_SECONDS,
            check=True,
        )
