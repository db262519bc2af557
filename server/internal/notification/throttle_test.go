package notification

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
)

// runThrottle submits payloads at once and returns the seqs that are delivered.
func runThrottle(t *testing.T, payloads ...api.Notification) (deliveredSeqs []int64) {
	synctest.Test(t, func(*testing.T) {
		subject := newThrottle(func(outgoing push) { deliveredSeqs = append(deliveredSeqs, outgoing.payload.Seq) })
		for _, payload := range payloads {
			subject.submit(push{payload: payload})
		}
		time.Sleep(3 * throttleInterval) // The clock of a synctest bubble is fake.
		subject.close()
	})
	return deliveredSeqs
}

func buildOrdinary(seq int64) api.Notification {
	return api.Notification{Kind: api.NotificationKindMessage, Seq: seq}
}

func TestBurstDeliversItsFirstAndLastMessageAndEveryMention(t *testing.T) {
	mention := api.Notification{Kind: api.NotificationKindMention, Seq: 3}

	deliveredSeqs := runThrottle(t, buildOrdinary(1), buildOrdinary(2), mention, buildOrdinary(4))

	require.Equal(t, []int64{1, 3, 4}, deliveredSeqs)
}

func TestWithdrawalCancelsAHeldMessage(t *testing.T) {
	withdrawal := api.Notification{Kind: api.NotificationKindWithdraw, Seq: 9}

	deliveredSeqs := runThrottle(t, buildOrdinary(1), buildOrdinary(2), withdrawal)

	require.Equal(t, []int64{1, 9}, deliveredSeqs)
}
