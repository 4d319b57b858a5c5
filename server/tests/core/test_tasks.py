import ssl

from countersign.core.tasks import celery_app, configure_celery


def test_tls_connection_to_redis_verifies_the_certificate(settings):
    configure_celery(settings.model_copy(update={"redis_url": "rediss://127.0.0.1:6380/0"}))

    connection = celery_app.connection_for_write()

    configure_celery(settings)
    assert connection.ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
