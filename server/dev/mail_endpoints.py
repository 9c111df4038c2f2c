from fastapi import APIRouter
from sqlalchemy import select

from dev.mail_sink import MailSink, ReceivedEmail
from vanloom.accounts.schemas import EmailAddress
from vanloom.dependencies import DatabaseDep, SettingsDep
from vanloom.mail.delivery import send_pending_emails
from vanloom.mail.models import OutboxEmail


def create_mail_router(mail_sink: MailSink) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/mail")
    def list_emails(
        to: EmailAddress, database: DatabaseDep, settings: SettingsDep
    ) -> list[ReceivedEmail]:
        # The worker polls its broker only once a second. Send what is due, then wait for the
        # lock on any email that the worker is already sending.
        send_pending_emails(database, settings, mail_sink)
        with database.begin() as session:
            session.execute(select(OutboxEmail.id).filter_by(recipient=to).with_for_update())
        return mail_sink.list_emails(to)

    return router
