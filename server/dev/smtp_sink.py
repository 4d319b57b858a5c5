"""Accept mail on SMTP_PORT and print it."""

import email
import email.policy
import signal
from collections.abc import Callable
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import DevSettings


class MailHandler:
    def __init__(self, on_message: Callable[[EmailMessage], None]) -> None:
        self.on_message = on_message

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.on_message(
            email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        )
        return "250 OK"


def print_message(message: EmailMessage) -> None:
    print(f"\n--- Mail to {message['To']}: {message['Subject']}\n{message.get_content()}", flush=True)


def main() -> None:
    stop_signals = {signal.SIGINT, signal.SIGTERM}
    signal.pthread_sigmask(signal.SIG_BLOCK, stop_signals)
    controller = Controller(MailHandler(print_message), hostname="127.0.0.1", port=DevSettings().smtp_port)
    controller.start()
    signal.sigwait(stop_signals)
    controller.stop()


if __name__ == "__main__":
    main()
