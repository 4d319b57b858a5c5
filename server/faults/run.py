import asyncio
from pathlib import Path
from random import Random

from httpx import AsyncClient

from countersign.core.database import open_session
from countersign.core.settings import Settings
from dev.polling import wait_until
from faults.acknowledgements import Acknowledgements
from faults.client import RetryingClient
from faults.company import Company, create_company
from faults.data_checks import check_data
from faults.injection import list_faults
from faults.installation import Installation, run_installation, wait_until_ready
from faults.recovery_checks import check_recovery
from faults.sign_in import sign_in_by_code
from faults.workload import EmployeeWorkload

SIGN_IN_INTERVAL_SECONDS = 2


async def inject_faults(
    client: RetryingClient, installation: Installation, random: Random, *, operation_count: int
) -> None:
    """Inject each fault once, in random order, at even steps up to operation_count."""
    faults = list_faults(installation)
    random.shuffle(faults)

    async def wait_for_operations(count: int) -> None:
        await wait_until(lambda: client.operation_count >= count)

    for fault_number, (description, inject_fault) in enumerate(faults, start=1):
        await wait_for_operations(operation_count * fault_number // (len(faults) + 1))
        print(f"after {client.operation_count:,} operations: {description}", flush=True)
        await inject_fault()
    await wait_for_operations(operation_count)


def print_summary(
    client: RetryingClient, acknowledgements: Acknowledgements, sign_in_results: list[bool]
) -> None:
    print(
        f"{client.operation_count:,} operations: {len(acknowledgements.flow_statuses):,} flows, "
        f"{len(acknowledgements.leave_statuses):,} leave requests, "
        f"{len(acknowledgements.file_contents):,} files, {sign_in_results.count(True)} sign-ins\n"
        f"retried attempts: {dict(client.failed_attempt_counts)}\n"
        f"decisions whose response was lost after the commit: {client.lost_response_count}\n"
        f"sign-ins that needed another code: {sign_in_results.count(False)}",
        flush=True,
    )


async def run_workload(
    client: RetryingClient, installation: Installation, company: Company, *, operation_count: int, seed: int
) -> Acknowledgements:
    acknowledgements = Acknowledgements()
    sign_in_results: list[bool] = []

    async def repeat_scenarios(workload: EmployeeWorkload) -> None:
        while not injection.done():
            await workload.run_scenario()

    async def repeat_sign_ins() -> None:
        while not injection.done():
            email = company.sign_in_emails.pop()
            sign_in_results.append(await sign_in_by_code(client, installation.mailbox, email))
            await asyncio.sleep(SIGN_IN_INTERVAL_SECONDS)

    async with asyncio.TaskGroup() as tasks:
        injection = tasks.create_task(
            inject_faults(client, installation, Random(seed), operation_count=operation_count)
        )
        tasks.create_task(repeat_sign_ins())
        for employee in company.employees:
            random = Random(f"{seed} {employee.email}")
            tasks.create_task(
                repeat_scenarios(EmployeeWorkload(client, company, employee, random, acknowledgements))
            )

    print_summary(client, acknowledgements, sign_in_results)
    return acknowledgements


async def run_fault_test(
    settings: Settings, *, log_directory: Path, operation_count: int, seed: int
) -> dict[str, list[str]]:
    """Return the violations of each check."""
    async with open_session(settings.database_url) as session:
        company = await create_company(session, settings)
        await session.commit()

    async with (
        run_installation(settings, log_directory=log_directory) as installation,
        AsyncClient(trust_env=False) as http_client,
    ):
        client = RetryingClient(http_client, installation.api_processes)
        await wait_until_ready(http_client, installation)
        acknowledgements = await run_workload(
            client, installation, company, operation_count=operation_count, seed=seed
        )
        recovery_violations = await check_recovery(client, installation, company)

    async with open_session(settings.database_url) as session:
        data_violations = await check_data(session, acknowledgements, settings.attachment_directory)
    return data_violations | recovery_violations
