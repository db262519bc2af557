version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errorlint
    - misspell
    - nilerr
    - nilnil
    - nolintlint
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: nangan.app/server/dev
              desc: The production binary must contain no fake, dev route or seeded account.
    nilnil:
      # A nil map is a valid empty result.
      checked-types: [chan, func, iface, ptr]
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt
