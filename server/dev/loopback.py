import socket


def create_loopback_listener() -> socket.socket:
    """Listen on a free port, for `uvicorn --fd`. Requests wait there until the app has loaded."""
    listener = socket.create_server(("127.0.0.1", 0))
    # uvicorn treats an inherited socket as a Unix socket and would leave Nagle's algorithm on.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener
