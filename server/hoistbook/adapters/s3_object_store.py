from collections.abc import Iterator
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.settings import EnvironmentSettings

CLIENT_CONFIG = Config(
    signature_version="s3v4",
    connect_timeout=3,
    read_timeout=15,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Not every S3-compatible store has bucket subdomains or checksum trailers.
    s3={"addressing_style": "path"},
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3Settings(EnvironmentSettings):
    s3_endpoint_url: str
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr


@contextmanager
def convert_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Object store error") from error


class S3ObjectStore:
    def __init__(self, settings: S3Settings) -> None:
        self.bucket = settings.s3_bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def put_object(self, key: str, content: bytes, *, content_type: str) -> None:
        with convert_s3_errors():
            self.client.put_object(
                Bucket=self.bucket, Key=key, Body=content, ContentType=content_type
            )

    def find_object(self, key: str) -> bytes | None:
        with convert_s3_errors():
            try:
                response = self.client.get_object(Bucket=self.bucket, Key=key)
            except self.client.exceptions.NoSuchKey:
                return None
            return response["Body"].read()

    def delete_objects(self, prefix: str) -> None:
        paginator = self.client.get_paginator("list_objects_v2")
        with convert_s3_errors():
            for page in paginator.paginate(Bucket=self.bucket, Prefix=prefix):
                # Stores disagree on which checksum a batch delete must carry.
                for entry in page.get("Contents", []):
                    self.client.delete_object(Bucket=self.bucket, Key=entry["Key"])
