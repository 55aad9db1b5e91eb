"""Outgoing email. Call it from a task: it waits for the mail server."""

from flask_mail import Message

from kitpoint.extensions import mail


def send_mail(recipient: str, subject: str, text: str) -> None:
    """Send one message. A failure raises `OSError`, the base class of smtplib's errors."""
    # A subject may hold users' text, and a header cannot hold a line break.
    single_line_subject = " ".join(subject.split())
    mail.send(Message(single_line_subject, recipients=[recipient], body=text))
