package pages

import (
	"html/template"

	"github.com/gofiber/fiber/v2"

	"nangan.app/server/api"
	"nangan.app/server/internal/sharecode"
)

var openStatesByKind = map[sharecode.Kind]state{sharecode.Invite: stateOpenInvite, sharecode.Contact: stateOpenContact}

// showOpenPage offers the app link of a shared code. It does not look the code up, so a link
// preview learns nothing about the group or the user.
func showOpenPage(c *fiber.Ctx) error {
	kind, code := sharecode.Kind(c.Params("kind")), sharecode.Normalize(c.Params("code"))
	pageState, isKnown := openStatesByKind[kind]
	if !isKnown || !sharecode.IsWellFormed(code) {
		return fiber.ErrNotFound
	}
	return renderPage(c, fiber.StatusOK, view{
		State:    pageState,
		Language: api.Language(c.AcceptsLanguages(string(api.LanguageTh), string(api.LanguageEn))),
		AppURL:   template.URL(sharecode.BuildAppURL(kind, code)),
	})
}
