package apptest

import (
	"crypto/rand"
	"fmt"
	"net/http"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/account"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// Password is the password of every account that SignUp creates.
const Password = "scaffold-tag-42"

// CreateUser inserts an onboarded user with a session, a unique phone and no usable password.
func (server *Server) CreateUser(displayName string) *Client {
	server.t.Helper()
	userNumber := server.userCount.Add(1)
	user := model.User{
		ID:            model.NewID(),
		Email:         fmt.Sprintf("user%d@nangan.test", userNumber),
		EmailVerified: true,
		Phone:         new(fmt.Sprintf("+6689%07d", userNumber)),
		DisplayName:   displayName,
		Status:        api.UserStatusAvailable,
		Language:      api.LanguageEn,
		Version:       1,
		CreatedAt:     model.NewTimestamp(server.Clock.Now()),
	}
	server.insertRow(&user)
	return server.CreateDevice(&Client{ID: user.ID, Email: user.Email, Phone: *user.Phone})
}

// CreateDevice inserts another session for owner's user.
func (server *Server) CreateDevice(owner *Client) *Client {
	server.t.Helper()
	client := server.NewClient(rand.Text())
	client.ID, client.Email, client.Phone, client.DeviceID = owner.ID, owner.Email, owner.Phone, model.NewID()
	server.insertRow(&model.Device{
		ID:           client.DeviceID,
		UserID:       client.ID,
		TokenHash:    account.HashToken(client.Token),
		Name:         "Test phone",
		Platform:     "android",
		LastActiveAt: model.NewTimestamp(server.Clock.Now()),
	})
	return client
}

// SignUp creates an English-language account through the API. Its email is not yet verified.
func (server *Server) SignUp(email string) *Client {
	server.t.Helper()
	session := Decode[api.Session](server.NewClient("").Request(http.MethodPost, "/auth/signup", NewSignUpRequest(email)))
	client := server.NewClient(session.Token)
	client.ID, client.Email = session.User.ID, session.User.Email
	return client
}

// SignIn requests a session through the API.
func (server *Server) SignIn(email, password string) Response {
	server.t.Helper()
	request := api.SignInRequest{Email: email, Password: password, DeviceName: "Second phone", Platform: "ios"}
	return server.NewClient("").Request(http.MethodPost, "/auth/login", request)
}

// NewSignUpRequest returns a valid request with Password, in English.
func NewSignUpRequest(email string) api.SignUpRequest {
	return api.SignUpRequest{
		Email:      email,
		Password:   Password,
		DeviceName: "Test phone",
		Platform:   "android",
		Language:   new(api.LanguageEn),
	}
}

func (server *Server) insertRow(row any) {
	server.t.Helper()
	err := server.DB.Write(server.t.Context(), func(tx *database.Tx) error { return tx.Create(row).Error })
	require.NoError(server.t, err)
}
