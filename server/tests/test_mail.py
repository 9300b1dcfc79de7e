import ssl

import pytest
import trustme

from hutline.mail import send_mail
from tests.devices import EMAIL
from tests.mail_sink import run_mail_sink


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture(params=[("MAIL_USE_TLS", "tls_context"), ("MAIL_USE_SSL", "ssl_context")])
def tls_sink(request, app, app_context, certificate_authority, monkeypatch):
    setting_name, option_name = request.param
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    with run_mail_sink(**{option_name: context}) as sink:
        monkeypatch.setitem(app.config, "MAIL_PORT", sink.port)
        monkeypatch.setitem(app.config, setting_name, True)
        yield sink


def test_mail_is_delivered_to_a_trusted_server(tls_sink, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        send_mail(EMAIL, "Subject", "Body")

    assert [message["To"] for message in tls_sink.messages] == ["ana@example.com"]


def test_untrusted_certificate_is_refused(tls_sink):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(EMAIL, "Subject", "Body")
