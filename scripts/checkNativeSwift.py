"""Reports the first syntax error in each Swift file that the arguments name."""

import sys
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Node, Parser


def find_error_node(node: Node) -> Node:
    """Returns the innermost node of the first error under `node`."""
    for child in node.children:
        if child.has_error:
            return find_error_node(child)
    return node


parser = Parser(Language(tree_sitter_swift.language()))
errors = []
for path in sys.argv[1:]:
    tree = parser.parse(Path(path).read_bytes())
    if tree.root_node.has_error:
        line_index, _ = find_error_node(tree.root_node).start_point
        errors.append(f"{path}:{line_index + 1}: syntax error")

if errors:
    sys.exit("\n".join(errors))
