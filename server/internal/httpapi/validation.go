package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gofiber/fiber/v2"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
)

// fieldCodesByKeyword translates the JSON Schema keyword that failed. Any other is invalid_value.
var fieldCodesByKeyword = map[string]api.ErrorCode{
	"required":  api.ErrorCodeRequired,
	"minItems":  api.ErrorCodeRequired,
	"maxItems":  api.ErrorCodeTooMany,
	"minLength": api.ErrorCodeTooShort,
	"maxLength": api.ErrorCodeTooLong,
}

// validateRequest checks the query and the JSON body against the operation's schemas.
func validateRequest(c *fiber.Ctx, operation *openapi3.Operation) error {
	if err := validateQuery(c, operation.Parameters); err != nil {
		return err
	}
	if operation.RequestBody == nil || isStreaming(operation) {
		return nil
	}
	return validateBody(c, operation.RequestBody.Value.Content.Get(fiber.MIMEApplicationJSON).Schema.Value)
}

func validateQuery(c *fiber.Ctx, parameters openapi3.Parameters) error {
	input := &openapi3filter.RequestValidationInput{
		Request: &http.Request{URL: &url.URL{RawQuery: string(c.Request().URI().QueryString())}},
	}
	for _, reference := range parameters {
		parameter := reference.Value
		if parameter.In != openapi3.ParameterInQuery {
			continue
		}
		if err := openapi3filter.ValidateParameter(c.UserContext(), input, parameter); err != nil {
			return newValidationError(parameter.Name, err)
		}
	}
	return nil
}

func validateBody(c *fiber.Ctx, schema *openapi3.Schema) error {
	body, err := validateJSON(c.BodyRaw(), schema)
	// The generated handler binds this value. Its own decoding ignores the case of keys, which
	// would let an unchecked "TEXT" replace "text".
	c.Locals(validatedBodyLocalsKey, body)
	return err
}

// validateJSON returns the decoded content if it matches schema.
func validateJSON(content []byte, schema *openapi3.Schema) (body any, err error) {
	if err := json.Unmarshal(content, &body); err != nil {
		return nil, apperror.New(apperror.Invalid, api.ErrorCodeValidationFailed, "the request body is not JSON: %v", err)
	}
	if err := schema.VisitJSON(body, openapi3.VisitAsRequest()); err != nil {
		field := "body"
		if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok && len(schemaError.JSONPointer()) > 0 {
			field = strings.Join(schemaError.JSONPointer(), ".")
		}
		return nil, newValidationError(field, err)
	}
	return body, nil
}

// newValidationError reports cause without its text, which quotes the value, such as a password.
func newValidationError(field string, cause error) error {
	fieldCode, reason := api.ErrorCodeInvalidValue, "the value is missing or has the wrong type"
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](cause); ok {
		reason = schemaError.Reason
		if code, isKnown := fieldCodesByKeyword[schemaError.SchemaField]; isKnown {
			fieldCode = code
		}
	}
	err := apperror.New(apperror.Invalid, api.ErrorCodeValidationFailed, "%s: %s", field, reason)
	err.Fields = map[string]api.ErrorCode{field: fieldCode}
	return err
}
