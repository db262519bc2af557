package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

// wrongCode has five digits, so it never equals a random code.
const wrongCode = "12345"

// startWithSMSCode returns a server and a user who was just sent a code for testPhone.
func startWithSMSCode(t *testing.T) (server *apptest.Server, client *apptest.Client, code string) {
	server = apptest.Start(t)
	client = signUpVerified(server, testEmail)
	return server, client, requestSMSCode(server, client, testPhone)
}

func sendWrongCodes(client *apptest.Client, attemptCount int) {
	for range attemptCount {
		confirmPhoneLink(client, wrongCode).RequireError(http.StatusBadRequest, api.ErrorCodeSMSCodeInvalid)
	}
}

func TestTheCorrectCodeLinksTheNumber(t *testing.T) {
	_, client, code := startWithSMSCode(t)

	user := apptest.Decode[api.User](confirmPhoneLink(client, code))

	require.Equal(t, testPhone, *user.Phone)
	require.Equal(t, getMe(client), user)
}

func TestACodeIsAcceptedWithThaiDigitsAndSpaces(t *testing.T) {
	_, client, code := startWithSMSCode(t)
	toThai := func(digit rune) rune { return '๐' + digit - '0' }

	confirmPhoneLink(client, strings.Map(toThai, code[:3])+" "+code[3:]+"\n").RequireOK()
}

func TestAConfirmationCanBeRepeatedAfterALostResponse(t *testing.T) {
	_, client, code := startWithSMSCode(t)
	confirmPhoneLink(client, code).RequireOK()

	confirmPhoneLink(client, code).RequireOK()
}

func TestTheFifthAttemptCanSucceed(t *testing.T) {
	_, client, code := startWithSMSCode(t)

	sendWrongCodes(client, 4)

	confirmPhoneLink(client, code).RequireOK()
}

func TestFiveWrongAttemptsInvalidateTheCode(t *testing.T) {
	_, client, code := startWithSMSCode(t)

	sendWrongCodes(client, 4)
	confirmPhoneLink(client, wrongCode).RequireError(http.StatusBadRequest, api.ErrorCodeSMSAttemptsExhausted)

	confirmPhoneLink(client, code).RequireError(http.StatusBadRequest, api.ErrorCodeSMSAttemptsExhausted)
	require.Nil(t, getMe(client).Phone)
}

func TestConcurrentWrongAttemptsAreAllCounted(t *testing.T) {
	_, client, code := startWithSMSCode(t)

	countConcurrentStatuses(5, func(int) apptest.Response { return confirmPhoneLink(client, wrongCode) })

	confirmPhoneLink(client, code).RequireError(http.StatusBadRequest, api.ErrorCodeSMSAttemptsExhausted)
}

func TestANewCodeHasFiveNewAttempts(t *testing.T) {
	server, client, _ := startWithSMSCode(t)
	sendWrongCodes(client, 4)
	server.Clock.Advance(time.Minute)

	code := requestSMSCode(server, client, testPhone)

	sendWrongCodes(client, 4)
	confirmPhoneLink(client, code).RequireOK()
}

func TestACodeExpiresAfterTenMinutes(t *testing.T) {
	server, client, code := startWithSMSCode(t)

	server.Clock.Advance(10 * time.Minute)

	confirmPhoneLink(client, code).RequireError(http.StatusBadRequest, api.ErrorCodeSMSCodeExpired)
}

func TestACodeDoesNotWorkForAnotherAccount(t *testing.T) {
	server, _, code := startWithSMSCode(t)

	confirmPhoneLink(server.CreateUser("Pim"), code).RequireError(http.StatusBadRequest, api.ErrorCodeSMSCodeExpired)
}

func TestOnlyOneOfTwoAccountsConfirmingANumberAtOnceGetsIt(t *testing.T) {
	server, first, firstCode := startWithSMSCode(t)
	server.Clock.Advance(time.Minute)
	second := signUpVerified(server, "pim@nangan.test")
	clients, codes := []*apptest.Client{first, second}, []string{firstCode, requestSMSCode(server, second, testPhone)}

	statusCounts := countConcurrentStatuses(2, func(index int) apptest.Response {
		return confirmPhoneLink(clients[index], codes[index])
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, statusCounts)
}

func TestChangingTheNumberFreesThePreviousOne(t *testing.T) {
	server := apptest.Start(t)
	client := server.CreateUser("Lek")

	confirmPhoneLink(client, requestSMSCode(server, client, testPhone)).RequireOK()

	startPhoneLink(server.CreateUser("Pim"), client.Phone).RequireOK()
}
