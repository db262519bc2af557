package account_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
)

func TestPhoneLinkNeedsAVerifiedEmail(t *testing.T) {
	server := apptest.Start(t)
	client := server.SignUp(testEmail)

	startPhoneLink(client, testPhone).RequireError(http.StatusForbidden, api.ErrorCodeEmailNotVerified)
	verifyEmail(server, server.GetLastToken()).RequireOK()
	startPhoneLink(client, testPhone).RequireOK()

	require.Len(t, server.SMS.ListMessages(), 1)
}

func TestPhoneLinkTextsTheNumberInE164Form(t *testing.T) {
	server := apptest.Start(t)

	body := apptest.Decode[api.PhoneNumber](startPhoneLink(signUpVerified(server, testEmail), "๐๘๑-๒๓๔-๕๖๗๘"))

	require.Equal(t, testPhone, body.Phone)
	require.Equal(t, testPhone, server.SMS.ListMessages()[0].To)
}

func TestPhoneLinkTextsInTheUsersLanguage(t *testing.T) {
	server := apptest.Start(t)
	client := signUpVerified(server, testEmail)
	updateMe(client, api.UpdateMeRequest{Language: new(api.LanguageTh)}).RequireOK()

	code := requestSMSCode(server, client, testPhone)

	require.Contains(t, server.SMS.ListMessages()[0].Text, "รหัส Nangan ของคุณคือ "+code)
}

func TestPhoneLinkRefusesALandline(t *testing.T) {
	server := apptest.Start(t)

	response := startPhoneLink(signUpVerified(server, testEmail), "021234567")

	response.RequireError(http.StatusBadRequest, api.ErrorCodePhoneNotMobile)
}

func TestPhoneLinkRefusesAnotherAccountsNumber(t *testing.T) {
	server := apptest.Start(t)
	owner := server.CreateUser("Pim")

	response := startPhoneLink(signUpVerified(server, testEmail), owner.Phone)

	require.Equal(t, api.ErrorCodePhoneTaken, response.RequireError(http.StatusConflict, api.ErrorCodePhoneTaken).Fields["phone"])
	require.Empty(t, server.SMS.ListMessages())
}

func TestPhoneLinkLimitsChecksForTakenNumbers(t *testing.T) {
	server := apptest.Start(t, func(options *app.Options) { options.Limits.PhoneLookups.Count = 1 })
	owner, client := server.CreateUser("Pim"), signUpVerified(server, testEmail)
	startPhoneLink(client, owner.Phone).RequireError(http.StatusConflict, api.ErrorCodePhoneTaken)

	startPhoneLink(client, owner.Phone).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAnAccountGetsOneSMSPerMinute(t *testing.T) {
	server := apptest.Start(t)
	client := server.CreateUser("Lek")
	startPhoneLink(client, testPhone).RequireOK()

	startPhoneLink(client, "0612345678").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestANumberGetsOneSMSPerMinute(t *testing.T) {
	server := apptest.Start(t)
	startPhoneLink(server.CreateUser("Lek"), testPhone).RequireOK()

	startPhoneLink(server.CreateUser("Pim"), testPhone).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAnAccountGetsFiveSMSPerHour(t *testing.T) {
	server := apptest.Start(t)
	client := server.CreateUser("Lek")
	for index := range 5 {
		startPhoneLink(client, fmt.Sprintf("061234567%d", index)).RequireOK()
		server.Clock.Advance(time.Minute)
	}

	body := startPhoneLink(client, testPhone).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	require.Equal(t, 55*60, *body.RetryAfterSeconds)
}

func TestANumberGetsFiveSMSPerHour(t *testing.T) {
	server := apptest.Start(t)
	for range 5 {
		startPhoneLink(server.CreateUser("Lek"), testPhone).RequireOK()
		server.Clock.Advance(time.Minute)
	}

	startPhoneLink(server.CreateUser("Pim"), testPhone).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAFailedSMSUsesNoQuota(t *testing.T) {
	server := apptest.Start(t)
	client := server.CreateUser("Lek")
	server.SMS.SetError(errProviderDown)
	for range 6 {
		startPhoneLink(client, testPhone).RequireError(http.StatusServiceUnavailable, api.ErrorCodeSMSUnavailable)
	}

	server.SMS.SetError(nil)

	startPhoneLink(client, testPhone).RequireOK()
}

func TestAFailedSMSLeavesThePreviousCodeValid(t *testing.T) {
	server := apptest.Start(t)
	client := server.CreateUser("Lek")
	code := requestSMSCode(server, client, testPhone)
	server.Clock.Advance(time.Minute)
	server.SMS.SetError(errProviderDown)

	startPhoneLink(client, testPhone).RequireError(http.StatusServiceUnavailable, api.ErrorCodeSMSUnavailable)

	confirmPhoneLink(client, code).RequireOK()
}
