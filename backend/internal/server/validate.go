package server

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/problem"
)

// formatValidators parse values as the decoder will, so that a malformed one is reported with its field.
var formatValidators = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	openapi3.WithStringFormatValidator("date", newTimeValidator(time.DateOnly)),
	openapi3.WithStringFormatValidator("date-time", newTimeValidator(time.RFC3339)),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		_, err := time.Parse(layout, value)
		return err
	})
}

// validateRequest checks parameters and JSON bodies against the schema. Uploads are streamed, so
// their handlers validate them.
func validateRequest(r *http.Request, route *routers.Route) error {
	if hasJSONBody(route) {
		if err := bufferBody(r); err != nil {
			return err
		}
	}
	urlParams := chi.RouteContext(r.Context()).URLParams
	pathParams := make(map[string]string, len(urlParams.Keys))
	for index, key := range urlParams.Keys {
		pathParams[key] = urlParams.Values[index]
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request: r, PathParams: pathParams, Route: route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody: !hasJSONBody(route), SkipSettingDefaults: true, SchemaValidationOptions: formatValidators,
			// The handler binds this value. Decoded again, "Grade" would replace the validated "grade".
			KeepValidatedValue: true,
		},
	})
	if err != nil {
		return describeRequestError(err)
	}
	return nil
}

func hasJSONBody(route *routers.Route) bool {
	body := route.Operation.RequestBody
	return body != nil && body.Value.Content["application/json"] != nil
}

// bufferBody reads the body first, so that a dropped connection is not mistaken for invalid JSON:
// the app discards a write after a 400, but retries it after a 408.
func bufferBody(r *http.Request) error {
	content, err := io.ReadAll(r.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		return problem.New(http.StatusRequestTimeout, "incomplete_body", "the request body was not fully received")
	}
	r.Body = io.NopCloser(bytes.NewReader(content))
	return nil
}

func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	problem.Write(w, r, describeRequestError(err))
}

// describeRequestError names the field at fault in a validation, binding or decoding error.
func describeRequestError(err error) *problem.Error {
	var parameterName string
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		parameterName = requestErr.Parameter.Name
	}
	if formatErr, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		parameterName = formatErr.ParamName
	}
	if requiredErr, ok := errors.AsType[*api.RequiredParamError](err); ok {
		parameterName = requiredErr.ParamName
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path, reason := findInnermostError(schemaErr)
		field := cmp.Or(parameterName, strings.Join(path, "."), "body")
		return problem.Invalid(field, "invalid_field", "%s: %s", field, reason)
	}
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return problem.Invalid(typeErr.Field, "invalid_field", "%s is not a valid %s", typeErr.Field, typeErr.Type.Name())
	}
	if parameterName != "" {
		return problem.Invalid(parameterName, "invalid_field", "parameter %s is missing or malformed", parameterName)
	}
	return &problem.Error{
		Status: http.StatusBadRequest, Code: "malformed_body", Field: "body",
		Detail: "the body is missing, has the wrong Content-Type or cannot be decoded",
	}
}

// findInnermostError follows the errors that allOf nests, and joins their paths.
func findInnermostError(err *openapi3.SchemaError) (path []string, reason string) {
	if inner, ok := errors.AsType[*openapi3.SchemaError](err.Origin); ok {
		innerPath, innerReason := findInnermostError(inner)
		return append(err.JSONPointer(), innerPath...), innerReason
	}
	return err.JSONPointer(), err.Reason
}
