// Package api holds the OpenAPI contract and the Go types and routes generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
