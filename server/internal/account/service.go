// Package account handles sign-up, sessions, email and phone verification, and recovery.
//
// A mail or SMS that cannot be sent changes nothing: earlier links and codes stay valid.
package account

import (
	"log/slog"
	"sync"

	"github.com/jonboulle/clockwork"

	"nangan.app/server/internal/config"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/mail"
	"nangan.app/server/internal/sms"
)

// Options holds the dependencies of a Service.
type Options struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Logger *slog.Logger
	Mail   mail.Sender
	SMS    sms.Sender
	// PublicURL is the base of mailed links, without a trailing slash.
	PublicURL string
	Limits    config.Limits
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
	// DisconnectDevice closes the sockets of a device whose session was just revoked.
	DisconnectDevice func(deviceID string)
}

// Service manages accounts and their devices.
type Service struct {
	db               *database.DB
	clock            clockwork.Clock
	logger           *slog.Logger
	mail             mail.Sender
	sms              sms.Sender
	publicURL        string
	limiters         limiters
	passwordCost     int
	disconnectDevice func(deviceID string)
	// dummyPasswordHash is compared for an unknown email, so that it takes as long as a known one.
	dummyPasswordHash string
	callerCache       callerCache
	recoveryMails     sync.WaitGroup
}

// NewService returns a service. Call WaitForRecoveryMails before closing the database.
func NewService(options Options) (*Service, error) {
	dummyPasswordHash, err := hashPassword(generateToken(), options.PasswordCost)
	if err != nil {
		return nil, err
	}
	return &Service{
		db:                options.DB,
		clock:             options.Clock,
		logger:            options.Logger,
		mail:              options.Mail,
		sms:               options.SMS,
		publicURL:         options.PublicURL,
		limiters:          newLimiters(options.Limits, options.Clock),
		passwordCost:      options.PasswordCost,
		disconnectDevice:  options.DisconnectDevice,
		dummyPasswordHash: dummyPasswordHash,
	}, nil
}
