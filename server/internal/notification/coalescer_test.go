package notification

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/model"
)

func buildNotice(messageID, senderID string) model.Notice {
	return model.Notice{RoomID: "room", MessageID: messageID, ReplaceableBySenderID: senderID}
}

func TestCoalescerPassesASendersFirstNoticeAndHoldsTheLatest(t *testing.T) {
	rooms := coalescer{}

	require.Len(t, rooms.submit(buildNotice("first", "pim")), 1)
	require.Empty(t, rooms.submit(buildNotice("second", "pim")))
	require.Empty(t, rooms.submit(buildNotice("third", "pim")))

	require.Equal(t, []model.Notice{buildNotice("third", "pim")}, rooms.endInterval())
}

func TestCoalescerReleasesHeldNoticesBeforeAnyOther(t *testing.T) {
	rooms := coalescer{}
	rooms.submit(buildNotice("first", "pim"))
	rooms.submit(buildNotice("held", "pim"))

	due := rooms.submit(buildNotice("withdrawal", ""))

	require.Equal(t, []model.Notice{buildNotice("held", "pim"), buildNotice("withdrawal", "")}, due)
}

func TestCoalescerHoldsTheNoticeThatFollowsAReleasedOne(t *testing.T) {
	rooms := coalescer{}
	rooms.submit(buildNotice("first", "pim"))
	rooms.submit(buildNotice("released", "pim"))
	rooms.endInterval()

	require.Empty(t, rooms.submit(buildNotice("next", "pim")))
}

func TestCoalescerForgetsARoomAfterAnIntervalWithoutHeldNotices(t *testing.T) {
	rooms := coalescer{}
	rooms.submit(buildNotice("first", "pim"))

	rooms.endInterval()

	require.Empty(t, rooms)
}
