"""Report syntax errors in Swift files. It parses only, and knows nothing of types or APIs."""

from collections.abc import Iterator
from pathlib import Path

import tree_sitter_swift
import typer
from tree_sitter import Language, Node, Parser


def find_error_nodes(node: Node) -> Iterator[Node]:
    """Yield the innermost nodes that hold an error."""
    invalid_children = [child for child in node.children if child.has_error]
    if node.has_error and not invalid_children:
        yield node
    for child in invalid_children:
        yield from find_error_nodes(child)


def main(swift_paths: list[Path]) -> None:
    parser = Parser(Language(tree_sitter_swift.language()))
    errors = [
        f"{path}:{node.start_point.row + 1}:{node.start_point.column + 1}: syntax error"
        for path in swift_paths
        for node in find_error_nodes(parser.parse(path.read_bytes()).root_node)
    ]
    if errors:
        raise SystemExit("\n".join(errors))
    typer.echo(f"swift: {len(swift_paths)} files without syntax errors")


if __name__ == "__main__":
    typer.run(main)
