# SLOT: the feature owner replaces this file.
