// Package contract lists the operations in openapi.yaml, for the access matrix and the benchmark.
package contract

import (
	"fmt"
	"maps"
	"slices"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"calendula"
)

// Operation is how to send a request. A multipart body must use the boundary "boundary".
type Operation struct{ Method, Path, ContentType string }

// GetOperations returns every operation by its operationId. Callers must not change the map.
var GetOperations = sync.OnceValue(func() map[string]Operation {
	spec, err := openapi3.NewLoader().LoadFromData(calendula.OpenAPI)
	if err != nil {
		panic(fmt.Errorf("load openapi.yaml: %w", err))
	}
	operations := map[string]Operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			operation := Operation{Method: method, Path: path}
			if declared.RequestBody != nil {
				operation.ContentType = slices.Collect(maps.Keys(declared.RequestBody.Value.Content))[0]
			}
			if operation.ContentType == "multipart/form-data" {
				operation.ContentType += "; boundary=boundary"
			}
			operations[declared.OperationID] = operation
		}
	}
	return operations
})
