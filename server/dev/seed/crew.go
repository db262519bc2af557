package seed

import (
	"context"
	"encoding/json"
	"fmt"
	"net/url"
	"strings"
	"unicode"

	"nangan.app/server/api"
)

type login struct {
	Email       string `json:"email"`
	Password    string `json:"password"`
	Phone       string `json:"phone"`
	DisplayName string `json:"displayName"`
}

// createCrew onboards every account and makes them mutual contacts.
func (seeder *seeder) createCrew(ctx context.Context, accountsJSON []byte) error {
	var logins []login
	if err := json.Unmarshal(accountsJSON, &logins); err != nil {
		return fmt.Errorf("parse accounts.json: %w", err)
	}
	for _, login := range logins {
		if err := seeder.createAccount(ctx, login); err != nil {
			return fmt.Errorf("create account %s: %w", login.Email, err)
		}
	}
	for _, ownerID := range seeder.userIDs {
		for _, contactID := range seeder.userIDs {
			if ownerID == contactID {
				continue
			}
			if _, err := seeder.Contacts.Add(ctx, ownerID, contactID); err != nil {
				return err
			}
		}
	}
	return nil
}

func (seeder *seeder) createAccount(ctx context.Context, login login) error {
	language := api.LanguageEn
	if strings.ContainsFunc(login.DisplayName, func(character rune) bool { return unicode.Is(unicode.Thai, character) }) {
		language = api.LanguageTh
	}
	session, err := seeder.Accounts.SignUp(ctx, "127.0.0.1", api.SignUpRequest{
		Email:      login.Email,
		Password:   login.Password,
		DeviceName: "Galaxy A15",
		Platform:   "android",
		Language:   &language,
	})
	if err != nil {
		return err
	}
	handle, _, _ := strings.Cut(login.Email, "@")
	seeder.userIDs[handle] = session.User.ID

	if err := seeder.verifyLatestEmail(ctx); err != nil {
		return err
	}
	if err := seeder.linkPhone(ctx, session.User.ID, login.Phone); err != nil {
		return err
	}
	_, err = seeder.Accounts.UpdateUser(ctx, session.User.ID, api.UpdateMeRequest{DisplayName: &login.DisplayName})
	return err
}

func (seeder *seeder) verifyLatestEmail(ctx context.Context) error {
	mails := seeder.inbox.GetContents().Mails
	link, err := url.Parse(mails[len(mails)-1].Link)
	if err != nil {
		return err
	}
	return seeder.Accounts.VerifyEmail(ctx, link.Query().Get("token"))
}

func (seeder *seeder) linkPhone(ctx context.Context, userID, number string) error {
	if _, err := seeder.Accounts.StartPhoneLink(ctx, userID, number); err != nil {
		return err
	}
	messages := seeder.inbox.GetContents().SMS
	_, err := seeder.Accounts.ConfirmPhoneLink(ctx, userID, messages[len(messages)-1].Code)
	return err
}
