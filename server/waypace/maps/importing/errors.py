class MapImportError(Exception):
    """An input file cannot be imported. The message names the file and the cause."""
