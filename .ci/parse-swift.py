"""Reports the syntax errors in the Swift files given as arguments. It does not check types."""

import sys
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Parser


def find_error_nodes(node):
    if node.is_error or node.is_missing:
        return [node]
    if not node.has_error:
        return []
    # A missing hidden token sets has_error without appearing among the children.
    return [error for child in node.children for error in find_error_nodes(child)] or [node]


def main(paths):
    parser = Parser(Language(tree_sitter_swift.language()))
    error_count = 0
    for path in paths:
        for node in find_error_nodes(parser.parse(Path(path).read_bytes()).root_node):
            row, column = node.start_point
            print(f"{path}:{row + 1}:{column + 1}: syntax error", file=sys.stderr)
            error_count += 1
    print(f"Parsed {len(paths)} Swift files, {error_count} syntax errors")
    return 1 if error_count else 0


if __name__ == "__main__":
    sys.exit(main(sys.argv[1:]))
