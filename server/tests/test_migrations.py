import pytest
from alembic import command
from sqlalchemy import inspect, text

from dev.databases import create_temporary_database
from tests.support.projects import build_project
from vanloom.database import open_transaction
from vanloom.migration import build_alembic_config, migrate_database
from vanloom.projects.queries import load_project_list
from vanloom.projects.schemas.document import ProjectDocument
from vanloom.projects.schemas.sync import ProjectListResponse

INSERT_FIRST_REVISION_ROWS = text("""
    WITH new_user AS (
        INSERT INTO users (id, email, is_staff, deletion_requested, created_at)
        VALUES ('user-1', 'builder@example.com', false, false, now())
    )
    INSERT INTO projects (id, user_id, version, updated_at, document, cables, cart_lines,
                          schematic_unlocked, ordered_lines, ordered_cables)
    VALUES ('project-1', 'user-1', 3, now(), :document, '[]', '[]', false, '[]', '[]')
""")


@pytest.fixture
def empty_database_url():
    with create_temporary_database("migration") as url:
        yield url


def test_migrations_match_models(database_url):
    # Raises if autogenerate finds a difference.
    command.check(build_alembic_config(database_url))


def test_upgrade_keeps_rows_from_first_revision(empty_database_url):
    command.upgrade(build_alembic_config(empty_database_url), "0001")
    document = ProjectDocument.model_validate(build_project(name="First van")).model_dump_json()
    with open_transaction(empty_database_url) as session:
        session.execute(INSERT_FIRST_REVISION_ROWS, {"document": document})

    migrate_database(empty_database_url)

    with open_transaction(empty_database_url) as session:
        [project] = ProjectListResponse(**load_project_list(session, "user-1")).items
    assert (project.name, project.version) == ("First van", 3)


def test_downgrade_drops_every_table(empty_database_url):
    migrate_database(empty_database_url)

    command.downgrade(build_alembic_config(empty_database_url), "base")

    with open_transaction(empty_database_url) as session:
        assert inspect(session.connection()).get_table_names() == ["alembic_version"]
