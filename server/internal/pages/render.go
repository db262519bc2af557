package pages

import (
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"html/template"

	"github.com/gofiber/fiber/v2"

	"nangan.app/server/api"
)

var (
	//go:embed page.gohtml
	pageSource string
	//go:embed page.css
	stylesheet string
	//go:embed fonts
	fontFiles embed.FS

	pageTemplate          = template.Must(template.New("page").Parse(pageSource))
	contentSecurityPolicy = buildContentSecurityPolicy()
)

// state selects a page's text and controls. page.gohtml compares these values.
type state string

const (
	stateVerifyForm    state = "verify_form"
	stateVerifyDone    state = "verify_done"
	stateVerifyExpired state = "verify_expired"
	stateResetForm     state = "reset_form"
	stateResetDone     state = "reset_done"
	stateResetExpired  state = "reset_expired"
	stateFailed        state = "failed"
)

type passwordError string

const (
	passwordErrorLength   passwordError = "length"
	passwordErrorMismatch passwordError = "mismatch"
)

// view is what a handler decides about a page.
type view struct {
	State        state
	Email        string
	PasswordForm *passwordForm
}

type passwordForm struct {
	MinLength uint64
	MaxLength uint64
	// Password is what was typed, so that a refusal does not clear it.
	Password string
	Error    passwordError
}

func renderPage(c *fiber.Ctx, status int, page view) error {
	c.Set(fiber.HeaderContentSecurityPolicy, contentSecurityPolicy)
	// The URL holds the token.
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Status(status).Type("html", "utf-8")

	language := resolveLanguage(c)
	return pageTemplate.Execute(c, map[string]any{
		"View":       page,
		"Language":   language,
		"Text":       translations[language].States[page.State],
		"Labels":     translations[language],
		"Stylesheet": template.CSS(stylesheet),
	})
}

// resolveLanguage reads the link's language, which is known even when its token has expired.
func resolveLanguage(c *fiber.Ctx) api.Language {
	if language := api.Language(c.Query("lang")); language.Valid() {
		return language
	}
	return api.LanguageTh
}

// buildContentSecurityPolicy allows only the embedded stylesheet and fonts, and the page's form.
func buildContentSecurityPolicy() string {
	digest := sha256.Sum256([]byte(stylesheet))
	return "default-src 'none'; style-src 'sha256-" + base64.StdEncoding.EncodeToString(digest[:]) +
		"'; font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
}
