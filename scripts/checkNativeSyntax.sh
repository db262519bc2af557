#!/usr/bin/env bash
# Parses the XML, Kotlin and Swift sources without either SDK, so it finds no type errors.
# Requires xmllint, Maven and Python's venv module. Downloads its parsers to build/tools.
set -euo pipefail
cd "$(dirname "$0")/.."

ktlint_version=1.8.0
tools_directory=build/tools
ktlint_jar="$tools_directory/ktlint-cli-$ktlint_version-all.jar"

list_files() {
  git ls-files -z --cached --others --exclude-standard -- "$@"
}

list_files 'android/*.xml' 'ios/*.'{plist,entitlements,xcprivacy,storyboard,xcscheme} |
  xargs -0 xmllint --noout --nonet

if [[ ! -f $ktlint_jar ]]; then
  mvn --batch-mode --quiet org.apache.maven.plugins:maven-dependency-plugin:3.8.1:copy \
    -Dartifact="com.pinterest.ktlint:ktlint-cli:$ktlint_version:jar:all" \
    -DoutputDirectory="$tools_directory"
fi
java -jar "$ktlint_jar" --relative 'android/app/src/**/*.kt'

[[ -x $tools_directory/venv/bin/pip ]] || python3 -m venv "$tools_directory/venv"
"$tools_directory/venv/bin/pip" install --quiet --disable-pip-version-check \
  tree-sitter==0.27.0 tree-sitter-swift==0.7.4
list_files 'ios/*.swift' | xargs -0 "$tools_directory/venv/bin/python" scripts/checkNativeSwift.py
