# SLOT: the feature owner replaces this file.
from typing import Protocol


class PurchaseVerifier(Protocol):
    pass
