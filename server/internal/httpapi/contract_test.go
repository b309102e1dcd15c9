package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dosekeep/server/api"
)

type operation struct {
	method    string
	path      string
	isSecured bool
}

func listOperations(t *testing.T) []operation {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	require.NoError(t, document.Validate(t.Context()))

	var operations []operation
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			security := document.Security
			if definition.Security != nil {
				security = *definition.Security
			}
			operations = append(operations, operation{method: method, path: path, isSecured: len(security) > 0})
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func TestRoutesAreExactlyTheOperationsOfTheContract(t *testing.T) {
	t.Parallel()
	var expectedRoutes, routes []string
	for _, operation := range listOperations(t) {
		expectedRoutes = append(expectedRoutes, operation.method+" "+operation.path)
	}

	err := chi.Walk(newFixture(t).router, func(method, route string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		routes = append(routes, method+" "+route)
		return nil
	})

	require.NoError(t, err)
	assert.ElementsMatch(t, expectedRoutes, routes)
}

func TestExactlyTheSecuredOperationsRequireAToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, operation := range listOperations(t) {
		t.Run(operation.method+" "+operation.path, func(t *testing.T) {
			response := f.SendRequest(operation.method, operation.path, "", nil)

			if operation.isSecured {
				assertError(t, response, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
			} else {
				assert.Contains(t, []int{http.StatusOK, http.StatusBadRequest}, response.Status)
			}
		})
	}
}
