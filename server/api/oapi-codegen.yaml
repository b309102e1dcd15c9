package: api
output: api.gen.go
generate:
  chi-server: true
  strict-server: true
  models: true
output-options:
  # The strict interface decodes whole bodies, so the streamed operations are plain handlers.
  exclude-operation-ids: [putBackup, getBackup]
compatibility:
  always-prefix-enum-values: true
