"""Operator commands: `python -m vanloom.cli --help`."""

import json
from pathlib import Path

import click

from vanloom.accounts.schemas import normalise_email
from vanloom.accounts.users import get_or_create_user
from vanloom.app import create_unconfigured_app
from vanloom.catalogue.seed import load_seed_catalogue, seed_catalogue
from vanloom.database import open_transaction
from vanloom.migration import migrate_database
from vanloom.settings import DatabaseSettings, load_settings

OUTPUT_FILE = click.Path(dir_okay=False, path_type=Path)


@click.group()
def main() -> None:
    """Vanloom's operator commands. All but `export` read DATABASE_URL."""


@main.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the latest revision."""
    migrate_database(_get_database_url())


@main.command("seed")
def run_seeding() -> None:
    """Load the catalogue's seed files. Prices, stock, bulk tiers and photos are kept."""
    with open_transaction(_get_database_url()) as session:
        seed_catalogue(session)


@main.command("grant-staff")
@click.argument("email", type=normalise_email)
def grant_staff_role(email: str) -> None:
    """Let EMAIL sign in to the back office."""
    _set_staff_role(email, is_staff=True)
    click.echo(f"{email} has the staff role")


@main.command("revoke-staff")
@click.argument("email", type=normalise_email)
def revoke_staff_role(email: str) -> None:
    """End EMAIL's access to the back office."""
    _set_staff_role(email, is_staff=False)
    click.echo(f"{email} no longer has the staff role")


@main.command("export")
@click.option("--openapi", "openapi_path", type=OUTPUT_FILE, required=True)
@click.option("--catalogue", "catalogue_path", type=OUTPUT_FILE, required=True)
def export_generated_files(openapi_path: Path, catalogue_path: Path) -> None:
    """Write the OpenAPI file and the app's catalogue snapshot."""
    _write_json(openapi_path, create_unconfigured_app().openapi())
    _write_json(catalogue_path, load_seed_catalogue().model_dump(mode="json"))


def _get_database_url() -> str:
    return load_settings(DatabaseSettings).database_url


def _set_staff_role(email: str, *, is_staff: bool) -> None:
    with open_transaction(_get_database_url()) as session:
        get_or_create_user(session, email).is_staff = is_staff


def _write_json(path: Path, value: object) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(json.dumps(value, indent=2, ensure_ascii=False) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
