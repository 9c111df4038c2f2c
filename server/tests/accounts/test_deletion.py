from tests.support.projects import PROJECT_URL, put_project
from tests.support.rows import count_rows, dump_stored_text
from tests.support.sign_in import sign_in
from vanloom.accounts.deletion import erase_deleted_accounts
from vanloom.projects.models import Project
from vanloom.task_queue import TaskName


def test_schedules_erasure(client, task_queue):
    response = client.post("/account/deletion")

    assert response.status_code == 202
    assert task_queue.task_names == [TaskName.ERASE_DELETED_ACCOUNTS]


def test_erases_projects_and_tombstones(client, database):
    put_project(client)
    put_project(client, "project-2")
    client.delete(PROJECT_URL)
    client.post("/account/deletion")

    erase_deleted_accounts(database)

    assert count_rows(database, Project) == 0


def test_erases_email_address(client, database, user):
    client.post("/account/deletion")

    erase_deleted_accounts(database)

    assert user.email not in dump_stored_text(database)


def test_keeps_other_accounts(client, other_client, database):
    put_project(other_client)
    client.post("/account/deletion")

    erase_deleted_accounts(database)

    assert other_client.get(PROJECT_URL).status_code == 200


def test_same_address_signs_in_to_new_account(client, inbox, user):
    client.post("/account/deletion")

    assert sign_in(client, inbox, user.email).json()["user"]["id"] != user.id


def test_old_token_stays_invalid_after_new_sign_in(client, inbox, user):
    client.post("/account/deletion")

    sign_in(client, inbox, user.email)

    assert client.get("/projects").status_code == 401
