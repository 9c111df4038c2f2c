from vanloom.mail.outbox import enqueue_email

RECIPIENT = "builder@example.com"


def enqueue_sample_email(session, *, to=RECIPIENT, subject="Subject", code="123456"):
    context = {"code": code, "lifetime_minutes": 10}
    enqueue_email(session, to=to, subject=subject, template="sign_in_code", context=context)
