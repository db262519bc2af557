package summary_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/summarizer"
)

// recordingSummarizer records each transcript, and fails with the recorder's error.
type recordingSummarizer struct {
	apptest.Recorder[[]summarizer.Line]
}

func (fake *recordingSummarizer) Summarize(ctx context.Context, lines []summarizer.Line, language summarizer.Language) (string, error) {
	return "summary in " + string(language), fake.Send(ctx, lines)
}

type fixture struct {
	apptest.Crew
	fake  *recordingSummarizer
	first api.Message
}

func startFixture(t *testing.T) fixture {
	fake := &recordingSummarizer{}
	crew := apptest.StartCrew(t, func(options *app.Options) { options.Summarizer = fake })
	return fixture{crew, fake, crew.Pim.SendText(crew.RoomID, "first")}
}

func (crew fixture) postSummary() apptest.Response {
	return crew.Lek.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/summary", api.SummaryRequest{Range: api.SummaryRangeLast100})
}

func (crew fixture) getStatus(client *apptest.Client) api.SummaryStatus {
	return apptest.Fetch[api.SummaryStatus](client, "/rooms/"+crew.RoomID+"/summary")
}

func TestHiddenAndDeletedMessagesNeverReachTheModel(t *testing.T) {
	crew := startFixture(t)
	crew.Lek.Request(http.MethodPut, "/messages/"+crew.Pim.SendText(crew.RoomID, "hidden").ID+"/hidden", nil).RequireOK()
	crew.Pim.Request(http.MethodDelete, "/messages/"+crew.Pim.SendText(crew.RoomID, "deleted").ID, nil).RequireOK()

	crew.postSummary().RequireOK()

	lines := crew.fake.ListMessages()[0]
	require.Len(t, lines, 1)
	require.Equal(t, "first", lines[0].Text)
}

func TestSinceReadStartsAfterTheGivenSeq(t *testing.T) {
	crew := startFixture(t)
	unread := crew.Pim.SendText(crew.RoomID, "unread")
	crew.Lek.Request(http.MethodPut, "/rooms/"+crew.RoomID+"/read-marker", api.ReadMarkerRequest{Seq: unread.Seq}).RequireOK()

	response := crew.Lek.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/summary", api.SummaryRequest{Range: api.SummaryRangeSinceRead, AfterSeq: &crew.first.Seq})

	require.Equal(t, unread.ID, apptest.Decode[api.Summary](response).FromMessageID)
}

func TestConcurrentRequestsCannotPassTheQuota(t *testing.T) {
	crew := startFixture(t)
	var requests sync.WaitGroup

	for range 15 {
		requests.Go(func() { crew.postSummary() })
	}
	requests.Wait()

	require.Len(t, crew.fake.ListMessages(), 10)
	crew.postSummary().RequireError(http.StatusTooManyRequests, api.ErrorCodeSummaryQuotaExceeded)
}

func TestTheQuotaSurvivesARestartFor24Hours(t *testing.T) {
	crew := startFixture(t)
	crew.postSummary().RequireOK()

	client := crew.Restart().NewClient(crew.Lek.Token)

	crew.Clock.Advance(23 * time.Hour)
	require.Equal(t, 9, crew.getStatus(client).RemainingCount)
	crew.Clock.Advance(time.Hour)
	require.Equal(t, 10, crew.getStatus(client).RemainingCount)
}

func TestAFailedRequestUsesNoQuota(t *testing.T) {
	crew := startFixture(t)
	crew.fake.SetError(summarizer.ErrTimeout)

	crew.postSummary().RequireError(http.StatusServiceUnavailable, api.ErrorCodeSummaryTimeout)

	require.Equal(t, 10, crew.getStatus(crew.Lek).RemainingCount)
}

func TestOnlyTheRequesterSeesASummary(t *testing.T) {
	crew := startFixture(t)

	crew.postSummary().RequireOK()

	require.Equal(t, "summary in en", crew.getStatus(crew.Lek).Latest.Text)
	require.Nil(t, crew.getStatus(crew.Pim).Latest)
}

func TestDeletingAMessageErasesItsSummaries(t *testing.T) {
	crew := startFixture(t)
	crew.postSummary().RequireOK()

	crew.Pim.Request(http.MethodDelete, "/messages/"+crew.first.ID, nil).RequireOK()

	require.Nil(t, crew.getStatus(crew.Lek).Latest)
}

func TestAServerWithoutASummarizerSaysSo(t *testing.T) {
	crew := fixture{Crew: apptest.StartCrew(t)}

	crew.postSummary().RequireError(http.StatusConflict, api.ErrorCodeSummaryNotConfigured)
}

func TestAnExhaustedQuotaIsReportedBeforeTheRangeIsRead(t *testing.T) {
	crew := startFixture(t)
	for range 10 {
		crew.postSummary().RequireOK()
	}
	crew.Lek.HideMessage(crew.first.ID)

	crew.postSummary().RequireError(http.StatusTooManyRequests, api.ErrorCodeSummaryQuotaExceeded)
}
