version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nilerr
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  exclusions:
    presets:
      - std-error-handling
    rules:
      # The benchmarks build and run the server.
      - path: ^bench/
        linters: [gosec]
        text: G204
      # The client is called from goroutines, where require must not be used.
      - path: ^internal/testsupport/client\.go$
        linters: [testifylint]
        text: require-error

formatters:
  enable:
    - gci
    - gofumpt
  settings:
    gofumpt:
      module-path: dosekeep/server
    gci:
      sections: [standard, default, localmodule]
