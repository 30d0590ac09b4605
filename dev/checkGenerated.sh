#!/usr/bin/env bash
# Fails if `npm run generate` changes the work tree, which may have uncommitted edits.
set -euo pipefail

hash_work_tree() {
  { git status --porcelain && git diff HEAD; } | git hash-object --stdin
}

hash_before=$(hash_work_tree)
npm run --silent generate
if [ "$(hash_work_tree)" != "$hash_before" ]; then
  echo "Generated code was out of date; commit the output of 'npm run generate'." >&2
  git status --short >&2
  exit 1
fi
