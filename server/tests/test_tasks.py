from structlog.testing import capture_logs

from dev.polling import wait_until
from dev.ports import find_free_port
from tests.fakes.mailer import FakeMailer
from vanloom.celery_app import create_celery_app
from vanloom.task_queue import CeleryTaskQueue, TaskName


def test_every_task_also_runs_on_schedule(settings, gateway):
    celery = create_celery_app(settings, FakeMailer(), gateway)

    assert {entry["task"] for entry in celery.conf.beat_schedule.values()} == set(TaskName)


def test_submit_logs_instead_of_raising_when_broker_is_unreachable():
    task_queue = CeleryTaskQueue(f"redis://127.0.0.1:{find_free_port()}")

    with capture_logs() as records:
        task_queue.submit(TaskName.SEND_PENDING_EMAILS)
        [record] = wait_until(lambda: records)
    task_queue.close()

    assert record["event"] == "task_publish_failed"
