package account_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/mail"
)

// blockingSender returns from Send only after it is closed.
type blockingSender chan struct{}

func (sender blockingSender) Send(context.Context, mail.Message) error {
	<-sender
	return nil
}

func TestRecoveryAnswersTheSameButMailsOnlyAKnownEmail(t *testing.T) {
	server := apptest.Start(t)
	client := server.CreateUser("Lek")

	require.Equal(t, http.StatusNoContent, startRecovery(server, "nobody@nangan.test").Status)
	require.Equal(t, http.StatusNoContent, startRecovery(server, client.Email).Status)

	server.Accounts.WaitForRecoveryMails()
	require.Len(t, server.Mail.ListMessages(), 1)
	require.Equal(t, client.Email, server.Mail.ListMessages()[0].To)
}

func TestRecoveryAnswersWithoutWaitingForTheMail(t *testing.T) {
	sender := make(blockingSender)
	defer close(sender)
	server := apptest.Start(t, func(options *app.Options) { options.Mail = sender })

	startRecovery(server, server.CreateUser("Lek").Email).RequireOK()
}

func TestRecoveryDoesNotRevealAMailFailure(t *testing.T) {
	server := apptest.Start(t)
	server.Mail.SetError(errProviderDown)

	startRecovery(server, server.CreateUser("Lek").Email).RequireOK()
}

func TestRecoveryLimitsKnownAndUnknownEmailsAlike(t *testing.T) {
	server := apptest.Start(t, func(options *app.Options) { options.Limits.MailsPerRecipient.Count = 1 })

	for _, email := range []string{server.CreateUser("Lek").Email, "nobody@nangan.test"} {
		startRecovery(server, email).RequireOK()
		startRecovery(server, email).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	}
}

func TestResetReplacesThePassword(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	resetPassword(server, requestResetToken(server, testEmail)).RequireOK()

	server.SignIn(testEmail, newPassword).RequireOK()
	server.SignIn(testEmail, apptest.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeCredentialsInvalid)
}

func TestResetVerifiesTheEmail(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	resetPassword(server, requestResetToken(server, testEmail)).RequireOK()

	require.True(t, apptest.Decode[api.Session](server.SignIn(testEmail, newPassword)).User.EmailVerified)
}

func TestResetInvalidatesEveryResetTokenOfTheAccount(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)
	tokens := []string{requestResetToken(server, testEmail), requestResetToken(server, testEmail)}

	resetPassword(server, tokens[0]).RequireOK()

	for _, token := range tokens {
		resetPassword(server, token).RequireError(http.StatusBadRequest, api.ErrorCodeTokenInvalid)
	}
}

func TestResetTokenExpiresAfterOneHour(t *testing.T) {
	server := apptest.Start(t)
	token := requestResetToken(server, server.CreateUser("Lek").Email)

	server.Clock.Advance(time.Hour)

	resetPassword(server, token).RequireError(http.StatusBadRequest, api.ErrorCodeTokenInvalid)
}

func TestResetRefusesAVerificationToken(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	resetPassword(server, server.GetLastToken()).RequireError(http.StatusBadRequest, api.ErrorCodeTokenInvalid)
}
