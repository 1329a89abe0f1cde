# SLOT: the feature owner replaces this file.
import typer

app = typer.Typer()
