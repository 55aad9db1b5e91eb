"""Production settings. Never add `preload_app`: live updates between workers would be lost."""

import gc
import logging
import os

# Set before a worker imports numpy. Face matching scales by processes, not by BLAS threads.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")

logging.basicConfig(format="[%(asctime)s] [%(process)d] [%(levelname)s] %(name)s: %(message)s")

HTTP_THREAD_COUNT = 32
# The default of `Settings`, which the master process does not import.
MAX_SOCKET_COUNT = int(os.environ.get("MAX_SOCKETS_PER_WORKER") or 250)

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gthread"
# A socket holds a thread for as long as it is open. Threads start on demand.
threads = MAX_SOCKET_COUNT + HTTP_THREAD_COUNT
worker_connections = threads + 1000
timeout = 60
# Open sockets never finish by themselves, so a restart always waits this long.
graceful_timeout = 10
keepalive = 75
# The application decides whose forwarded headers count, by TRUSTED_PROXIES.
forwarded_allow_ips = ""
# There is no access log, because a search URL holds a name.
accesslog = None
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Load dlib's models before the first request, which would otherwise wait for them."""
    from kitpoint.services.faces.encoder import load_face_models

    load_face_models()
    # A full collection stalls a request. Exclude the imported modules from it, and run it about
    # a ninth as often as with Python's defaults of 700, 10 and 10.
    gc.freeze()
    gc.set_threshold(2_000, 10, 30)
