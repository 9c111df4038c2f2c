import os

import boto3
import pytest
from moto.server import ThreadedMotoServer

from vanloom.storage.file_storage import StorageUnavailableError
from vanloom.storage.s3_storage import S3Settings, S3Storage

BUCKET = "product-photos"
DUMMY_KEY = "dummy"


@pytest.fixture(scope="module")
def s3_client():
    """A client of an S3-compatible server on loopback, isolated from the machine's AWS set-up."""
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        patch.setenv("AWS_CONFIG_FILE", os.devnull)
        patch.setenv("AWS_SHARED_CREDENTIALS_FILE", os.devnull)
        patch.setenv("no_proxy", "127.0.0.1")
        patch.delenv("AWS_PROFILE", raising=False)
        server.start()
        host, port = server.get_host_and_port()
        client = boto3.client(
            "s3",
            endpoint_url=f"http://{host}:{port}",
            region_name="us-east-1",
            aws_access_key_id=DUMMY_KEY,
            aws_secret_access_key=DUMMY_KEY,
        )
        client.create_bucket(Bucket=BUCKET)
        yield client
        server.stop()


def create_storage(s3_client, bucket=BUCKET):
    settings = S3Settings(
        endpoint_url=s3_client.meta.endpoint_url,
        bucket=bucket,
        access_key_id=DUMMY_KEY,
        secret_access_key=DUMMY_KEY,
    )
    return S3Storage(settings)


def test_writes_the_content_with_its_media_type(s3_client):
    create_storage(s3_client).write_file("written.webp", b"content", "image/webp")

    stored = s3_client.get_object(Bucket=BUCKET, Key="written.webp")
    assert (stored["Body"].read(), stored["ContentType"]) == (b"content", "image/webp")


def test_reads_a_stored_file(s3_client):
    s3_client.put_object(Bucket=BUCKET, Key="stored.webp", Body=b"content")

    assert create_storage(s3_client).read_file("stored.webp") == b"content"


def test_reads_none_for_a_missing_key(s3_client):
    assert create_storage(s3_client).read_file("missing.webp") is None


def test_reports_a_failed_write_as_unavailable(s3_client):
    with pytest.raises(StorageUnavailableError):
        create_storage(s3_client, "missing-bucket").write_file("a.webp", b"content", "image/webp")


def test_reports_a_failed_read_as_unavailable(s3_client):
    with pytest.raises(StorageUnavailableError):
        create_storage(s3_client, "missing-bucket").read_file("a.webp")
