version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - nilerr
    - noctx
    - nolintlint
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        isolation:
          files: ['**/internal/isolation/*.go', '!$test']
          deny:
            - pkg: hasp/server
              desc: the isolation rules depend on no other package of the server
            - pkg: net/http
              desc: the isolation rules are pure functions
            - pkg: github.com/jackc/pgx
              desc: the isolation rules are pure functions
    nolintlint:
      require-explanation: true
      require-specific: true
    testifylint:
      # Some tests compare JSON byte for byte.
      disable: [encoded-compare]
  exclusions:
    presets: [std-error-handling]
    rules:
      # Table tests use input with surrounding spaces as map keys.
      - path: _test\.go
        text: '^mapKey:'

formatters:
  enable: [goimports]
  settings:
    goimports:
      local-prefixes: [hasp/server]
