package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func createSender(t *testing.T) (sender *apptest.Client, messagesPath string) {
	t.Helper()
	sender = apptest.Start(t).CreateUser("Pim")
	return sender, "/rooms/" + sender.CreateGroup() + "/messages"
}

func TestValidationErrorNamesTheFieldAndCause(t *testing.T) {
	sender, path := createSender(t)
	cases := []struct {
		body           map[string]any
		expectedFields map[string]api.ErrorCode
	}{
		{map[string]any{"text": "hi"}, map[string]api.ErrorCode{"clientMessageId": api.ErrorCodeRequired}},
		{map[string]any{"clientMessageId": "a", "text": 7}, map[string]api.ErrorCode{"text": api.ErrorCodeInvalidValue}},
		{map[string]any{"clientMessageId": "a", "text": strings.Repeat("ก", 10_001)}, map[string]api.ErrorCode{"text": api.ErrorCodeTooLong}},
	}

	for _, testCase := range cases {
		refusal := sender.Request(http.MethodPost, path, testCase.body).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
		require.Equal(t, testCase.expectedFields, refusal.Fields)
	}
}

func TestLengthLimitCountsCodePoints(t *testing.T) {
	sender, path := createSender(t)

	sender.Request(http.MethodPost, path, api.SendMessageRequest{ClientMessageID: "a", Text: strings.Repeat("👷", 10_000)}).RequireOK()
}

func TestKeyInAnotherCaseCannotReplaceAValidatedField(t *testing.T) {
	sender, path := createSender(t)
	body := json.RawMessage(`{"clientMessageId":"a","text":"checked","TEXT":"unchecked"}`)

	message := apptest.Decode[api.Message](sender.Request(http.MethodPost, path, body))

	require.Equal(t, "checked", *message.Text)
}

func TestQueryOutsideItsRangeIsRefused(t *testing.T) {
	sender, path := createSender(t)

	for _, query := range []string{"?limit=0", "?limit=251", "?limit=ten", "?before=-1"} {
		sender.Request(http.MethodGet, path+query, nil).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	}
}

func TestBodyOverOneMegabyteIsRefused(t *testing.T) {
	sender, path := createSender(t)
	body := api.SendMessageRequest{ClientMessageID: "a", Text: strings.Repeat("x", 1<<20)}

	sender.Request(http.MethodPost, path, body).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestValidationErrorDoesNotQuoteTheValue(t *testing.T) {
	body := api.SignUpRequest{Email: "lek@example.com", Password: "hunter2", DeviceName: "Phone", Platform: "ios"}

	response := apptest.Start(t).NewClient("").Request(http.MethodPost, "/auth/signup", body)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	require.NotContains(t, string(response.Body), "hunter2")
}

func TestUnknownRouteGivesACodedError(t *testing.T) {
	apptest.Start(t).NewClient("").Request(http.MethodGet, "/unknown", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
