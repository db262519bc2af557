package account

import (
	"time"

	"github.com/jonboulle/clockwork"

	"nangan.app/server/internal/config"
	"nangan.app/server/internal/ratelimit"
)

// resendInterval is not configurable, because the app counts it down.
var resendInterval = ratelimit.Limit{Count: 1, Window: time.Minute}

type limiters struct {
	signUpsPerAddress       *ratelimit.Limiter
	failedSignIns           *ratelimit.Limiter
	failedSignInsPerAddress *ratelimit.Limiter
	recoveriesPerAddress    *ratelimit.Limiter
	recoveryMails           *ratelimit.Limiter
	verificationMails       *ratelimit.Limiter
	verificationInterval    *ratelimit.Limiter
	smsCodes                *ratelimit.Limiter
	smsInterval             *ratelimit.Limiter
	phoneLookups            *ratelimit.Limiter
}

func newLimiters(limits config.Limits, clock clockwork.Clock) limiters {
	return limiters{
		signUpsPerAddress:       ratelimit.New(limits.SignUpsPerAddress, clock),
		failedSignIns:           ratelimit.New(limits.FailedSignIns, clock),
		failedSignInsPerAddress: ratelimit.New(limits.FailedSignInsPerAddress, clock),
		recoveriesPerAddress:    ratelimit.New(limits.RecoveriesPerAddress, clock),
		recoveryMails:           ratelimit.New(limits.MailsPerRecipient, clock),
		verificationMails:       ratelimit.New(limits.MailsPerRecipient, clock),
		verificationInterval:    ratelimit.New(resendInterval, clock),
		smsCodes:                ratelimit.New(limits.SMSCodes, clock),
		smsInterval:             ratelimit.New(resendInterval, clock),
		phoneLookups:            ratelimit.New(limits.PhoneLookups, clock),
	}
}

// quota is the allowance of one key in one limiter.
type quota struct {
	limiter *ratelimit.Limiter
	key     string
}

// acquireQuotas records one event in every quota, or in none when one is exhausted.
func acquireQuotas(quotas []quota) error {
	for index, current := range quotas {
		if err := current.limiter.Acquire(current.key); err != nil {
			releaseQuotas(quotas[:index])
			return err
		}
	}
	return nil
}

func releaseQuotas(quotas []quota) {
	for _, current := range quotas {
		current.limiter.Release(current.key)
	}
}

// runWithQuotas runs action if every quota allows it. A failed action uses no quota.
func runWithQuotas(quotas []quota, action func() error) error {
	if err := acquireQuotas(quotas); err != nil {
		return err
	}
	err := action()
	if err != nil {
		releaseQuotas(quotas)
	}
	return err
}
