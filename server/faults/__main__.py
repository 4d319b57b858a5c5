"""Run a mixed workload under faults, on a database of its own, and exit with 1 if a check fails."""

import argparse
import asyncio
import shutil
import signal
import sys

from dev.databases import add_database_suffix
from dev.prepare import check_redis, prepare_database
from dev.settings import DATA_DIRECTORY, DevSettings
from faults.run import run_fault_test

OUTPUT_DIRECTORY = DATA_DIRECTORY / "faults"
MAX_PRINTED_VIOLATION_COUNT = 10


def prepare_settings() -> DevSettings:
    shutil.rmtree(OUTPUT_DIRECTORY, ignore_errors=True)
    storage_directory = OUTPUT_DIRECTORY / "storage"
    storage_directory.mkdir(parents=True)
    settings = DevSettings(
        database_url=add_database_suffix(DevSettings().database_url, "_faults"),
        attachment_directory=OUTPUT_DIRECTORY / "attachments",
    )
    # A symlink, which a fault can replace atomically.
    settings.attachment_directory.symlink_to(storage_directory)
    check_redis(settings)
    prepare_database(settings, should_reset=True, should_seed=False)
    return settings


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m faults", description=__doc__)
    parser.add_argument("--operations", type=int, default=10_000, help="the minimum number of operations")
    parser.add_argument("--seed", type=int, default=1, help="fixes the scenarios and the order of the faults")
    options = parser.parse_args()

    # Unwind as for Ctrl+C, which ends the server's processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    print(f"The logs of the server's processes are in {OUTPUT_DIRECTORY}", flush=True)
    violations_by_check = asyncio.run(
        run_fault_test(
            prepare_settings(),
            log_directory=OUTPUT_DIRECTORY,
            operation_count=options.operations,
            seed=options.seed,
        )
    )

    for check, violations in violations_by_check.items():
        print(f"{'FAIL' if violations else 'ok  '} {check}")
        for violation in violations[:MAX_PRINTED_VIOLATION_COUNT]:
            print(f"       {violation}")
    if any(violations_by_check.values()):
        sys.exit(1)


if __name__ == "__main__":
    main()
