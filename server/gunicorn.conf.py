"""gunicorn reads this file from its working directory.

It must not import hutline: each worker applies gevent's patches before it loads the application.
"""

import gc
import os
import signal

wsgi_app = "hutline:create_app()"
worker_class = "gevent"
# Without Redis, change notices and rate limits exist in one process only.
workers = int(os.environ.get("WEB_CONCURRENCY", "2")) if os.environ.get("REDIS_URL") else 1
# Open WebSockets make every graceful shutdown last this long. It equals the app's request timeout.
graceful_timeout = 15
# Longer than the idle timeout of common proxies, so that they never reuse a closing connection.
keepalive = 75
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Exempts the loaded modules from the full collections that large responses trigger.
    gc.freeze()
    # On Ctrl-C the arbiter sends SIGQUIT. Handling SIGINT too would exit twice, with a traceback.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
