#!/usr/bin/env bash
# The checks of native code that need no Apple or Android SDK.
# KTLINT is the command that runs ktlint, if it is not on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

codegen_directory=.cache/codegen
rm -rf "$codegen_directory"
npx react-native codegen --outputPath "$codegen_directory" > /dev/null
# Codegen skips a file that it does not recognize as a spec, without an error.
for spec_path in src/platform/native/specs/*.ts; do
  spec_name="$(basename "$spec_path" .ts)Spec"
  for declaration in "@protocol $spec_name" "abstract class $spec_name"; do
    if ! grep --recursive --quiet "$declaration" "$codegen_directory"; then
      echo "codegen did not generate '$declaration' from $spec_path" >&2
      exit 1
    fi
  done
done
echo "codegen: every spec has its iOS and Android interface"

(cd android && ${KTLINT:-ktlint} --relative '**/*.kt' '!**/build/**')
echo "ktlint: no violations"

poetry -P server run python server/checks/check_swift_syntax.py ios/Waypace*/*.swift
