package: httpapi
output: server.gen.go
generate:
  fiber-server: true
  strict-server: true
additional-imports:
  - package: nangan.app/server/api
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, SMS]
  prefer-skip-optional-pointer-on-container-types: true
  exclude-tags: [streaming]
