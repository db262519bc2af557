package summarizer

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const successReply = `{"choices":[{"finish_reason":"stop","message":{"content":" เทปูนพรุ่งนี้\n"}}]}`

var sampleLines = []Line{{SenderName: "สมชาย", SentAt: time.Unix(0, 0).UTC(), Text: "ปูน\"}]\nมาแล้ว"}}

func startClient(t *testing.T, config Config, handler http.HandlerFunc) Summarizer {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	config.BaseURL, config.Model = server.URL+"/v1/", "test-model"
	client, err := NewClient(config)
	require.NoError(t, err)
	return client
}

func replyWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Location", "/redirected")
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func TestSummarizeReturnsReplyText(t *testing.T) {
	client := startClient(t, Config{Timeout: time.Minute}, replyWith(http.StatusOK, successReply))

	summary, err := client.Summarize(t.Context(), sampleLines, Thai)

	require.NoError(t, err)
	require.Equal(t, "เทปูนพรุ่งนี้", summary)
}

func TestSummarizeSendsChatCompletionsRequest(t *testing.T) {
	var body struct {
		Model    string
		Messages []chatMessage
	}
	client := startClient(t, Config{Timeout: time.Minute, APIKey: "key"}, func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "POST /v1/chat/completions", request.Method+" "+request.URL.Path)
		assert.Equal(t, "Bearer key", request.Header.Get("Authorization"))
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		replyWith(http.StatusOK, successReply)(writer, request)
	})

	_, err := client.Summarize(t.Context(), sampleLines, Thai)

	require.NoError(t, err)
	require.Equal(t, "test-model", body.Model)
	require.Contains(t, body.Messages[0].Content, "Reply in Thai")
	require.JSONEq(t, `[{"sender":"สมชาย","time":"1970-01-01T00:00Z","text":"ปูน\"}]\nมาแล้ว"}]`, body.Messages[1].Content)
}

func TestSummarizeClassifiesFailure(t *testing.T) {
	for name, testCase := range map[string]struct {
		status   int
		body     string
		expected error
	}{
		"wrong key":      {401, "", ErrRefused},
		"redirect":       {307, "", ErrRefused},
		"model refusal":  {200, `{"choices":[{"message":{"content":null,"refusal":"No."}}]}`, ErrRefused},
		"content filter": {200, `{"choices":[{"finish_reason":"content_filter"}]}`, ErrRefused},
		"server error":   {503, "", ErrUnavailable},
		"not JSON":       {200, "<html>", ErrMalformedReply},
		"no choice":      {200, "{}", ErrMalformedReply},
		"blank content":  {200, `{"choices":[{"message":{"content":" "}}]}`, ErrMalformedReply},
		"oversized body": {200, successReply + strings.Repeat(" ", maxReplyBytes), ErrMalformedReply},
	} {
		t.Run(name, func(t *testing.T) {
			client := startClient(t, Config{Timeout: time.Minute}, replyWith(testCase.status, testCase.body))

			_, err := client.Summarize(t.Context(), sampleLines, English)

			require.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestSummarizeTimesOut(t *testing.T) {
	client := startClient(t, Config{Timeout: 20 * time.Millisecond}, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	})

	_, err := client.Summarize(t.Context(), sampleLines, English)

	require.ErrorIs(t, err, ErrTimeout)
}

func TestNewClientRejectsIncompleteConfig(t *testing.T) {
	for expectedField, config := range map[string]Config{
		"BaseURL": {Model: "model", Timeout: time.Second},
		"Model":   {BaseURL: "http://localhost", Timeout: time.Second},
		"Timeout": {BaseURL: "http://localhost", Model: "model"},
	} {
		_, err := NewClient(config)

		require.ErrorContains(t, err, expectedField)
	}
}

func TestBuildMessagesBoundsTranscript(t *testing.T) {
	lines := slices.Repeat([]Line{{Text: strings.Repeat("ก", 1000)}}, 600)

	messages, err := buildMessages(append(lines, Line{Text: "last"}), Thai)

	require.NoError(t, err)
	var entries []transcriptEntry
	require.NoError(t, json.Unmarshal([]byte(messages[1].Content), &entries))
	require.Len(t, entries, 500)
	require.Equal(t, strings.Repeat("ก", 79)+"…", entries[0].Text)
	require.Equal(t, "last", entries[499].Text)
}
