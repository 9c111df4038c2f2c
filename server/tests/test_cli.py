import json

import pytest
from click.testing import CliRunner

from tests.support.users import create_user
from vanloom.accounts.models import User
from vanloom.cli import main


def run_command(*arguments, database_url=None):
    return CliRunner().invoke(main, arguments, env={"DATABASE_URL": database_url})


@pytest.fixture(scope="module")
def export_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("export")
    run_command(
        "export", f"--openapi={directory}/openapi.json", f"--catalogue={directory}/catalogue.json"
    )
    return directory


@pytest.mark.parametrize(("command", "expected"), [("grant-staff", True), ("revoke-staff", False)])
def test_changes_staff_role(database, database_url, command, expected):
    user = create_user(database, "staff@example.com", is_staff=not expected)

    run_command(command, " Staff@Example.com", database_url=database_url)

    with database.begin() as session:
        assert session.get(User, user.id).is_staff is expected


def test_grant_staff_names_cause_of_invalid_email():
    result = run_command("grant-staff", "staff")

    assert result.exit_code == 2
    assert "email address" in result.output


def test_exports_catalogue_without_database(export_directory):
    assert json.loads((export_directory / "catalogue.json").read_text())["items"]


def test_exports_defaulted_field_as_required_only_in_responses(export_directory):
    schemas = json.loads((export_directory / "openapi.json").read_text())["components"]["schemas"]

    assert "qty" in schemas["Appliance-Output"]["required"]
    assert "qty" not in schemas["Appliance-Input"]["required"]
