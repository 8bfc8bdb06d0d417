#!/usr/bin/env bash
# npm run check:syntax: parses the Swift and Kotlin, which only a phone's SDK can compile. Needs Python 3.10 or later.
set -euo pipefail
cd "$(dirname "$0")/.."
venv=node_modules/.cache/tree-sitter

[ -x $venv/bin/pip ] || python3 -m venv --clear $venv
$venv/bin/pip install --quiet --disable-pip-version-check \
  tree-sitter==0.27.0 tree-sitter-kotlin==1.1.0 tree-sitter-swift==0.7.4
$venv/bin/python scripts/checkSyntax.py
