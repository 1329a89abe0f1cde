from collections import deque
from collections.abc import Callable, Iterator
from contextlib import contextmanager


class ResourcePool[Resource]:
    """Lends each resource to one thread at a time, and creates another when all are in use."""

    def __init__(self, create_resource: Callable[[], Resource]) -> None:
        self._create_resource = create_resource
        self._idle_resources = deque([create_resource()])

    @contextmanager
    def acquire_resource(self) -> Iterator[Resource]:
        try:
            resource = self._idle_resources.pop()
        except IndexError:
            resource = self._create_resource()
        try:
            yield resource
        finally:
            self._idle_resources.append(resource)
