"""Names each place in the native module's Swift and Kotlin that does not parse. It knows nothing of types."""
import sys
from pathlib import Path

import tree_sitter_kotlin
import tree_sitter_swift
from tree_sitter import Language, Parser


def faults(node):
    inner = [fault for child in node.children if child.has_error for fault in faults(child)]
    return inner or ([node] if node.has_error else [])


problems = []
for suffix, grammar in (("swift", tree_sitter_swift), ("kt", tree_sitter_kotlin)):
    parser = Parser(Language(grammar.language()))
    files = sorted(Path("modules").rglob(f"*.{suffix}"))
    if not files:
        problems.append(f"No .{suffix} file was found.")
    for file in files:
        for fault in faults(parser.parse(file.read_bytes()).root_node):
            problems.append(f"{file}:{fault.start_point.row + 1}: syntax error")

if problems:
    sys.exit("\n".join(problems))
print("The Swift and Kotlin parse.")
