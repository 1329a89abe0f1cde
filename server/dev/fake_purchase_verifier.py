# SLOT: the feature owner replaces this file.
class FakePurchaseVerifier:
    pass
