import pytest

from vanloom.mail.smtp_mailer import SmtpSettings
from vanloom.settings import Settings, load_settings


@pytest.mark.parametrize(
    ("settings_type", "variable"),
    [
        (Settings, "DATABASE_URL"),
        (Settings, "BROKER_URL"),
        (Settings, "SECRET_KEY"),
        (SmtpSettings, "SMTP_PASSWORD"),
    ],
)
def test_exits_with_name_of_missing_variable(monkeypatch, settings_type, variable):
    monkeypatch.delenv(variable, raising=False)

    with pytest.raises(SystemExit, match=f"{variable}: Field required"):
        load_settings(settings_type)


def test_rejects_short_secret_key_without_printing_it(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "changeme")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32") as exit_info:
        load_settings(Settings)

    assert "changeme" not in str(exit_info.value)
