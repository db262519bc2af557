package pages_test

import (
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/database"
)

const testEmail = "lek@nangan.test"

func openLastLink(server *apptest.Server) apptest.Response {
	return server.NewClient("").Request(http.MethodGet, server.GetLastLink().RequestURI(), nil)
}

func submitLastLink(server *apptest.Server, form url.Values) apptest.Response {
	return server.NewClient("").Request(http.MethodPost, server.GetLastLink().RequestURI(), form)
}

func submitPassword(server *apptest.Server, password, confirmation string) apptest.Response {
	return submitLastLink(server, url.Values{"password": {password}, "confirmation": {confirmation}})
}

func isEmailVerified(client *apptest.Client) bool {
	return apptest.Decode[api.User](client.Request(http.MethodGet, "/me", nil)).EmailVerified
}

// startWithResetLink returns a server whose last mail is a reset link in language.
func startWithResetLink(t *testing.T, language api.Language) *apptest.Server {
	server := apptest.Start(t)
	client := server.SignUp(testEmail)
	client.Request(http.MethodPatch, "/me", api.UpdateMeRequest{Language: &language}).RequireOK()
	client.Request(http.MethodPost, "/auth/recover", api.RecoverRequest{Email: testEmail}).RequireOK()
	return server
}

func requirePage(t *testing.T, response apptest.Response, expectedStatus int, expectedTitle string) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status)
	require.Contains(t, string(response.Body), "<h1>"+expectedTitle+"</h1>")
}

func TestOnlyTheButtonVerifiesTheEmail(t *testing.T) {
	server := apptest.Start(t)
	client := server.SignUp(testEmail)

	requirePage(t, openLastLink(server), http.StatusOK, "Verify your email")
	require.False(t, isEmailVerified(client))

	requirePage(t, submitLastLink(server, nil), http.StatusOK, "Email verified")
	require.True(t, isEmailVerified(client))
}

func TestAUsedVerificationLinkShowsTheExpiredPage(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	submitLastLink(server, nil).RequireOK()

	requirePage(t, openLastLink(server), http.StatusGone, "This link no longer works")
	requirePage(t, submitLastLink(server, nil), http.StatusGone, "This link no longer works")
}

func TestTheResetFormSetsThePassword(t *testing.T) {
	server := startWithResetLink(t, api.LanguageEn)
	password := "รหัสผ่าน ใหม่ +&=%"

	requirePage(t, openLastLink(server), http.StatusOK, "Set a new password")
	requirePage(t, submitPassword(server, password, password), http.StatusOK, "Password changed")

	server.SignIn(testEmail, password).RequireOK()
}

func TestTheResetFormRefusesAPasswordOutsideTheLengthLimits(t *testing.T) {
	server := startWithResetLink(t, api.LanguageEn)

	for _, password := range []string{strings.Repeat("ก", 7), strings.Repeat("ก", 129)} {
		response := submitPassword(server, password, password)

		requirePage(t, response, http.StatusBadRequest, "Set a new password")
		require.Contains(t, string(response.Body), `role="alert">Use 8 to 128 characters.`)
	}
}

func TestTheResetFormKeepsTheEscapedPasswordAfterAMismatch(t *testing.T) {
	server := startWithResetLink(t, api.LanguageEn)

	response := submitPassword(server, `"><b>password`, "another-password")

	require.Contains(t, string(response.Body), "The two passwords do not match.")
	require.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;password"`)
	server.SignIn(testEmail, apptest.Password).RequireOK()
}

func TestTheResetFormHasTheBodyLimit(t *testing.T) {
	server := startWithResetLink(t, api.LanguageEn)

	response := submitPassword(server, strings.Repeat("a", 1<<20), "")

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestPagesUseTheUsersLanguageEvenAfterTheLinkExpires(t *testing.T) {
	server := startWithResetLink(t, api.LanguageTh)

	requirePage(t, openLastLink(server), http.StatusOK, "ตั้งรหัสผ่านใหม่")
	server.Clock.Advance(time.Hour)
	requirePage(t, openLastLink(server), http.StatusGone, "ลิงก์นี้ใช้ไม่ได้แล้ว")
}

func TestADatabaseFailureShowsTheErrorPage(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)
	require.NoError(t, server.DB.Write(t.Context(), func(tx *database.Tx) error {
		return tx.Exec("DROP TABLE email_tokens").Error
	}))

	requirePage(t, openLastLink(server), http.StatusInternalServerError, "Something went wrong")
}

func TestTheFontsThatAPageNamesAreServed(t *testing.T) {
	server := startWithResetLink(t, api.LanguageTh)

	// The paths are absolute, because the pages are at different depths.
	paths := regexp.MustCompile(`/fonts/[\w-]+\.ttf`).FindAllString(string(openLastLink(server).Body), -1)

	require.NotEmpty(t, paths)
	for _, path := range paths {
		server.NewClient("").Request(http.MethodGet, path, nil).RequireOK()
	}
}

func TestPagesKeepTheTokenOutOfReferrersAndCaches(t *testing.T) {
	response := openLastLink(startWithResetLink(t, api.LanguageEn))

	require.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
	require.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestTheContentSecurityPolicyAllowsOnlyThePagesOwnResources(t *testing.T) {
	response := openLastLink(startWithResetLink(t, api.LanguageEn))

	digest := sha256.Sum256(regexp.MustCompile(`(?s)<style>(.*)</style>`).FindSubmatch(response.Body)[1])
	require.Equal(t, []string{
		"default-src 'none'",
		"style-src 'sha256-" + base64.StdEncoding.EncodeToString(digest[:]) + "'",
		"font-src 'self'",
		"form-action 'self'",
		"base-uri 'none'",
		"frame-ancestors 'none'",
	}, strings.Split(response.Header.Get("Content-Security-Policy"), "; "))
}
