from collections.abc import Callable

from celery import Celery, signals

from vanloom.accounts.deletion import erase_deleted_accounts
from vanloom.auth.codes import delete_expired_sign_in_data
from vanloom.database import create_database_engine, create_session_factory
from vanloom.logging_config import configure_logging
from vanloom.mail.delivery import send_pending_emails
from vanloom.mail.mailer import Mailer
from vanloom.orders.settlement import settle_stale_orders
from vanloom.payments.gateway import PaymentGateway
from vanloom.settings import Settings
from vanloom.task_queue import TaskName


def create_celery_app(settings: Settings, mailer: Mailer, gateway: PaymentGateway | None) -> Celery:
    app = Celery("vanloom", broker=settings.broker_url)
    app.conf.update(broker_connection_max_retries=None, worker_prefetch_multiplier=1)
    signals.setup_logging.connect(lambda **_: configure_logging(settings.log_level), weak=False)

    # The engine connects on first use, so forked workers share no connection.
    database = create_session_factory(
        create_database_engine(settings.database_url, settings.database_pool_size)
    )
    _add_task(
        app,
        TaskName.SEND_PENDING_EMAILS,
        lambda: send_pending_emails(database, settings, mailer),
        interval_seconds=10,
    )
    _add_task(
        app,
        TaskName.ERASE_DELETED_ACCOUNTS,
        lambda: erase_deleted_accounts(database),
        interval_seconds=60,
    )
    _add_task(
        app,
        TaskName.DELETE_EXPIRED_SIGN_IN_DATA,
        lambda: delete_expired_sign_in_data(database),
        interval_seconds=600,
    )
    _add_task(
        app,
        TaskName.SETTLE_STALE_ORDERS,
        lambda: settle_stale_orders(database, gateway),
        interval_seconds=15,
    )
    return app


def _add_task(
    app: Celery, task_name: TaskName, function: Callable[[], object], *, interval_seconds: int
) -> None:
    @app.task(name=task_name.value, shared=False)
    def run_task() -> None:
        function()

    # `expires` discards the runs that queue up while no worker is running.
    app.add_periodic_task(interval_seconds, run_task.s(), expires=interval_seconds)
