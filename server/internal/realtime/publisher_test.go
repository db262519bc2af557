package realtime

import (
	"cmp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/model"
)

func TestWaitingCommitsAreMergedInOrderUpToTheLimit(t *testing.T) {
	publisher := &Publisher{queue: make(chan model.ChangeSet, publishQueueLength)}
	for seq := range int64(maxMergedChangeCount + 5) {
		publisher.Enqueue(model.ChangeSet{Room: []model.RoomChange{{Seq: seq}}})
	}

	merged := publisher.appendQueued(<-publisher.queue)

	require.Len(t, merged.Room, maxMergedChangeCount)
	require.True(t, slices.IsSortedFunc(merged.Room, func(left, right model.RoomChange) int { return cmp.Compare(left.Seq, right.Seq) }))
	require.Len(t, publisher.queue, 5)
}
