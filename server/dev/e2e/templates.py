"""The database and attachments of the tests, and the templates that a reset copies them from."""

import shutil

from sqlalchemy import make_url

from dev.databases import add_database_suffix, create_database
from dev.prepare import prepare_database
from dev.settings import DATA_DIRECTORY, DevSettings


def build_settings(suffix: str) -> DevSettings:
    return DevSettings(
        database_url=add_database_suffix(DevSettings().database_url, suffix),
        attachment_directory=DATA_DIRECTORY / f"attachments{suffix}",
    )


SETTINGS = build_settings("_e2e")
SEEDED_TEMPLATE = build_settings("_e2e_seeded")
EMPTY_TEMPLATE = build_settings("_e2e_empty")


def create_template(template: DevSettings, *, should_seed: bool) -> None:
    shutil.rmtree(template.attachment_directory, ignore_errors=True)
    template.attachment_directory.mkdir(parents=True)
    prepare_database(template, should_reset=True, should_seed=should_seed)


async def restore_template(template: DevSettings) -> None:
    template_name = str(make_url(template.database_url).database)
    await create_database(SETTINGS.database_url, drop_existing=True, template_name=template_name)
    shutil.rmtree(SETTINGS.attachment_directory, ignore_errors=True)
    shutil.copytree(template.attachment_directory, SETTINGS.attachment_directory)
