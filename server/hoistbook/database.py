import enum
import select
from datetime import datetime
from decimal import Decimal

import psycopg
from sqlalchemy import (
    ColumnElement,
    Connection,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Numeric,
    Text,
    create_engine,
    event,
    literal_column,
    make_url,
)
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.orm import DeclarativeBase, Session, registry, sessionmaker

SessionFactory = sessionmaker[Session]


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            Decimal: Numeric(),
            enum.StrEnum: Enum(
                enum.StrEnum,
                native_enum=False,
                length=32,
                values_callable=list_enum_values,
            ),
        },
    )


def inline_constant(value: str) -> ColumnElement[str]:
    """Write `value` into the SQL text instead of binding it. Never pass user input."""
    return literal_column(f"'{value}'", Text)


def reject_closed_connection(connection: psycopg.Connection, *_: object) -> None:
    """Make the pool reconnect, as `pool_pre_ping` does but without a round trip.

    The socket of an idle connection is readable only if the server has closed it.
    """
    poller = select.poll()
    poller.register(connection, select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("The server closed an idle connection")


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    engine = create_engine(
        url,
        # Reusing the latest connection also reuses its prepared statements.
        pool_use_lifo=True,
        pool_size=10,
        max_overflow=10,
        # Keeps customers' data out of exception messages and logs.
        hide_parameters=True,
        # Arithmetic on datetimes in a zone with daylight saving can be an hour out.
        # JIT compilation of a pull would take far longer than the pull.
        connect_args={"options": "-c TimeZone=UTC -c jit=off"},
    )
    event.listen(engine, "checkout", reject_closed_connection)
    return engine


def connect_in_autocommit(engine: Engine) -> Connection:
    """Save the round trips of BEGIN and COMMIT where statements are independent."""
    return engine.connect().execution_options(isolation_level="AUTOCOMMIT")


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)
