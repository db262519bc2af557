package httpapi_test

import (
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/model"
)

// These tests walk openapi.yaml, so they cover each new operation without being edited. A new kind
// of path parameter needs one entry in createFixture.

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type operation struct {
	*openapi3.Operation
	method string
	path   string
}

// fixture is a room with content, and the value of each path parameter.
type fixture struct {
	server *apptest.Server
	// roomEntityIDs holds the parameters that name a room or something in one.
	roomEntityIDs map[string]string
	otherIDs      map[string]string
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.Start(t)
	admin, member := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := admin.CreateGroup(member)
	attachmentID := admin.Upload("plan.txt", []byte("level 12")).ID
	admin.SendAttachments(roomID, attachmentID)
	return fixture{
		server: server,
		roomEntityIDs: map[string]string{
			"{roomId}":       roomID,
			"{attachmentId}": attachmentID,
			"{messageId}":    admin.SendText(roomID, "gate 4821").ID,
		},
		otherIDs: map[string]string{"{userId}": member.ID, "{deviceId}": model.NewID()},
	}
}

func (fixture fixture) isRoomOperation(operation operation) bool {
	for parameter := range fixture.roomEntityIDs {
		if strings.Contains(operation.path, parameter) {
			return true
		}
	}
	return false
}

// sendRequest sends the smallest request that passes validation.
func (fixture fixture) sendRequest(t *testing.T, client *apptest.Client, operation operation) apptest.Response {
	t.Helper()
	path := pathParameterPattern.ReplaceAllStringFunc(operation.path, func(parameter string) string {
		id := fixture.roomEntityIDs[parameter] + fixture.otherIDs[parameter]
		require.NotEmpty(t, id, "createFixture has no value for path parameter %s", parameter)
		return id
	})
	query := url.Values{}
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery && parameter.Value.Required {
			query.Set(parameter.Value.Name, createValue(parameter.Value.Schema.Value).(string))
		}
	}
	var body any
	if operation.RequestBody != nil {
		if content := operation.RequestBody.Value.Content.Get("application/json"); content != nil {
			body = createValue(content.Schema.Value)
		}
	}
	return client.Request(operation.method, path+"?"+query.Encode(), body)
}

func createValue(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for _, name := range schema.Required {
			object[name] = createValue(schema.Properties[name].Value)
		}
		return object
	case schema.Type.Is(openapi3.TypeArray):
		return []any{createValue(schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeInteger):
		return 1
	case schema.Format == "date-time":
		return "2027-01-10T00:00:00Z"
	default:
		return "sample text"
	}
}

func listPrivateOperations(t *testing.T) []operation {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			if definition.Security == nil {
				operations = append(operations, operation{Operation: definition, method: method, path: path})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func TestContractIsValid(t *testing.T) {
	contract, err := api.LoadContract()

	require.NoError(t, err)
	require.NoError(t, contract.Validate(t.Context()))
}

func TestPrivateOperationsRefuseMissingAndUnknownTokens(t *testing.T) {
	fixture := createFixture(t)

	for _, operation := range listPrivateOperations(t) {
		for _, token := range []string{"", "unknown"} {
			response := fixture.sendRequest(t, fixture.server.NewClient(token), operation)
			require.Equal(t, http.StatusUnauthorized, response.Status, "%s with token %q", operation.OperationID, token)
		}
	}
}

func TestHeadRequestNeedsAToken(t *testing.T) {
	response := apptest.Start(t).NewClient("").Request(http.MethodHead, "/rooms", nil)

	require.Equal(t, http.StatusUnauthorized, response.Status)
}

func TestIncompleteAccountReachesOnlyOnboardingOperations(t *testing.T) {
	fixture := createFixture(t)
	session := apptest.Decode[api.Session](fixture.server.NewClient("").Request(http.MethodPost, "/auth/signup",
		api.SignUpRequest{Email: "new@example.com", Password: "long enough", DeviceName: "Phone", Platform: "android"}))

	for _, operation := range listPrivateOperations(t) {
		if operation.Extensions["x-onboarding"] != true {
			response := fixture.sendRequest(t, fixture.server.NewClient(session.Token), operation)
			response.RequireError(http.StatusForbidden, api.ErrorCodeOnboardingIncomplete)
		}
	}
}

func TestRoomOperationsRefuseNonMember(t *testing.T) {
	fixture := createFixture(t)
	outsider := fixture.server.CreateUser("Outsider")

	for _, operation := range listPrivateOperations(t) {
		if fixture.isRoomOperation(operation) {
			response := fixture.sendRequest(t, outsider, operation)
			require.Equal(t, http.StatusNotFound, response.Status, "%s: %s", operation.OperationID, response.Body)
			require.NotContains(t, string(response.Body), `"`+string(api.ErrorCodeNotFound)+`"`, "%s has no route", operation.OperationID)
		}
	}
}
