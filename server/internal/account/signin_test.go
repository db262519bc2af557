package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
)

func failSignIns(server *apptest.Server, email string, attemptCount int) {
	for range attemptCount {
		server.SignIn(email, "wrong-password").RequireError(http.StatusUnauthorized, api.ErrorCodeCredentialsInvalid)
	}
}

func signUpWithPassword(server *apptest.Server, password string) {
	request := apptest.NewSignUpRequest(testEmail)
	request.Password = password
	postPublic(server, "/auth/signup", request).RequireOK()
}

func TestSignInCreatesASecondSession(t *testing.T) {
	server := apptest.Start(t)
	first := server.SignUp(testEmail)

	session := apptest.Decode[api.Session](server.SignIn(" LEK@nangan.test ", apptest.Password))

	require.NotEqual(t, first.Token, session.Token)
	require.Equal(t, getMe(first), getMe(server.NewClient(session.Token)))
}

func TestSignInAnswersTheSameForAnUnknownEmailAndAWrongPassword(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	wrongPassword := server.SignIn(testEmail, "wrong-password")
	unknownEmail := server.SignIn("nobody@nangan.test", "wrong-password")

	require.Equal(t,
		wrongPassword.RequireError(http.StatusUnauthorized, api.ErrorCodeCredentialsInvalid),
		unknownEmail.RequireError(http.StatusUnauthorized, api.ErrorCodeCredentialsInvalid))
}

func TestSignInComparesAllOfAThirtyLetterThaiPassword(t *testing.T) {
	server := apptest.Start(t)
	prefix := strings.Repeat("ก", 29)

	signUpWithPassword(server, prefix+"ข")

	server.SignIn(testEmail, prefix+"ข").RequireOK()
	server.SignIn(testEmail, prefix+"ค").RequireError(http.StatusUnauthorized, api.ErrorCodeCredentialsInvalid)
}

func TestSignInAcceptsAnEquivalentEncodingOfThePassword(t *testing.T) {
	server := apptest.Start(t)

	signUpWithPassword(server, "ท\u0e33งานทุกวัน")

	server.SignIn(testEmail, "ท\u0e4d\u0e32งานทุกวัน").RequireOK()
}

func TestTenFailedSignInsLockTheAccountForFifteenMinutes(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	failSignIns(server, testEmail, 10)

	server.SignIn(testEmail, apptest.Password).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.Clock.Advance(15 * time.Minute)
	server.SignIn(testEmail, apptest.Password).RequireOK()
}

func TestAnUnknownEmailIsLockedLikeAKnownOne(t *testing.T) {
	server := apptest.Start(t)

	failSignIns(server, testEmail, 10)

	server.SignIn(testEmail, "wrong-password").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestConcurrentGuessesCannotPassTheSignInLimit(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	statusCounts := countConcurrentStatuses(25, func(int) apptest.Response { return server.SignIn(testEmail, "wrong") })

	require.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 15}, statusCounts)
}

func TestALockoutDoesNotAffectOtherAccountsAtTheAddress(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	failSignIns(server, "pim@nangan.test", 10)

	server.SignIn(testEmail, apptest.Password).RequireOK()
}

func TestSuccessfulSignInsDoNotCountTowardsTheLimit(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	for range 11 {
		server.SignIn(testEmail, apptest.Password).RequireOK()
	}
}

func TestFailedSignInsAreLimitedPerAddress(t *testing.T) {
	server := apptest.Start(t, func(options *app.Options) { options.Limits.FailedSignInsPerAddress.Count = 2 })

	failSignIns(server, "pim@nangan.test", 2)

	server.SignIn(testEmail, "wrong-password").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAPasswordResetEndsALockout(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)
	failSignIns(server, testEmail, 10)

	resetPassword(server, requestResetToken(server, testEmail)).RequireOK()

	server.SignIn(testEmail, newPassword).RequireOK()
}
