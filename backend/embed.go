// Package calendula holds the files that are compiled into the server binary.
package calendula

import "embed"

// OpenAPI is the API contract. The server enforces its schemas and x-access rules.
//
//go:embed openapi.yaml
var OpenAPI []byte

// Migrations holds the schema migrations, under migrations/.
//
//go:embed migrations/*.sql
var Migrations embed.FS
