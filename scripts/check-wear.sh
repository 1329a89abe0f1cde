#!/usr/bin/env bash
# Compiles the Wear OS app's protocol and ownership logic, which needs no Android SDK, and runs it
# through the watch scenarios. KOTLIN_PREFIX is a conda prefix with conda-forge's kotlin.
set -euo pipefail
cd "$(dirname "$0")/.."

# Gradle is not needed: this package of JetBrains' contains the kotlinx.serialization jars.
readonly JAR_PACKAGE=kotlin-jupyter-kernel==0.19.0.944
readonly OUTPUT_DIRECTORY="$PWD/.cache/wear"
readonly JAR_DIRECTORY="$OUTPUT_DIRECTORY/packages/run_kotlin_kernel/jars"
readonly KOTLIN_LIBRARIES="$KOTLIN_PREFIX/libexec/kotlin/lib"
export PATH="$KOTLIN_PREFIX/bin:$PATH"

[[ -d $JAR_DIRECTORY ]] ||
  python3 -m pip install --quiet --no-deps --target "$OUTPUT_DIRECTORY/packages" "$JAR_PACKAGE"
classpath=$(printf '%s:' "$JAR_DIRECTORY"/kotlinx-serialization-*.jar)$KOTLIN_LIBRARIES/kotlin-stdlib.jar

kotlinc -Werror -Xplugin="$KOTLIN_LIBRARIES/kotlinx-serialization-compiler-plugin.jar" \
  -classpath "$classpath" -d "$OUTPUT_DIRECTORY/simulator.jar" \
  android/wear/src/core android/wear/src/simulator

WEAR_CLASSPATH="$classpath:$OUTPUT_DIRECTORY/simulator.jar" npx jest --runInBand test/watch/scenarios
