from vanloom.accounts.users import get_or_create_user
from vanloom.auth.tokens import create_token


def create_user(database, email, *, is_staff=False):
    with database.begin() as session:
        user = get_or_create_user(session, email)
        user.is_staff = is_staff
    return user


def build_auth_headers(settings, user):
    return {"Authorization": f"Bearer {create_token(settings, user.id)}"}
