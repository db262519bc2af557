package call

import (
	"crypto/hmac"
	"crypto/sha1"
	"encoding/base64"
	"fmt"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/config"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/timeline"
)

// credentialLifetime must outlast a call, because coturn checks the expiry at each new allocation.
const credentialLifetime = 24 * time.Hour

// loadSharedSession returns the fields of a session that are the same for every device.
func loadSharedSession(tx *gorm.DB, call model.Call) (session api.CallSession, err error) {
	session = api.CallSession{Call: call.ToAPI(), Version: call.Version, Participants: make([]api.CallParticipant, len(call.Participants))}
	for index, participant := range call.Participants {
		session.Participants[index] = api.CallParticipant{
			PeerID: participant.PeerID, UserID: participant.UserID, Muted: participant.IsMuted, Connected: participant.DisconnectedAt == 0,
		}
	}
	if call.EndedAt != nil {
		session.EndReason = new(api.CallEndReasonEnded)
	}
	session.Users, err = timeline.LoadProfiles(tx, model.ListCallUserIDs(&session.Call))
	return session, err
}

// presentSession adds to shared what only a participating device receives.
func presentSession(shared api.CallSession, call model.Call, deviceID string, ice config.ICE, now time.Time) api.CallSession {
	if index := call.FindDevice(deviceID); index >= 0 {
		shared.SelfPeerID = new(call.Participants[index].PeerID)
		shared.Ice = new(buildICEConfiguration(ice, call.Participants[index].UserID, now))
	}
	return shared
}

// buildICEConfiguration issues the time-limited credentials of coturn's use-auth-secret mode.
func buildICEConfiguration(ice config.ICE, userID string, now time.Time) api.IceConfiguration {
	configuration := api.IceConfiguration{IceServers: []api.IceServer{}, IceTransportPolicy: api.IceTransportPolicyAll}
	if ice.IsRelayOnly {
		configuration.IceTransportPolicy = api.IceTransportPolicyRelay
	}
	if len(ice.STUNURLs) > 0 {
		configuration.IceServers = append(configuration.IceServers, api.IceServer{Urls: ice.STUNURLs})
	}
	if len(ice.TURNURLs) > 0 {
		username := fmt.Sprintf("%d:%s", now.Add(credentialLifetime).Unix(), userID)
		signature := hmac.New(sha1.New, []byte(ice.TURNSecret))
		signature.Write([]byte(username))
		credential := base64.StdEncoding.EncodeToString(signature.Sum(nil))
		configuration.IceServers = append(configuration.IceServers, api.IceServer{Urls: ice.TURNURLs, Username: &username, Credential: &credential})
	}
	return configuration
}
