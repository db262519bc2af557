// Package pages serves the HTML pages that mailed links open. A GET never consumes a token,
// because mail scanners follow links.
package pages

import (
	"log/slog"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/filesystem"

	"nangan.app/server/api"
	"nangan.app/server/internal/account"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
)

const fontMaxAgeSeconds = 30 * 24 * 60 * 60

type handlers struct {
	accounts       *account.Service
	logger         *slog.Logger
	passwordSchema *openapi3.Schema
}

// Mount registers the verification and reset pages. Each form posts to its own URL.
func Mount(router fiber.Router, accounts *account.Service, logger *slog.Logger) error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	handlers := &handlers{accounts, logger, contract.Components.Schemas["NewPassword"].Value}
	router.Get(account.VerifyEmailPath, handlers.showVerifyForm)
	router.Post(account.VerifyEmailPath, handlers.verifyEmail)
	router.Get(account.ResetPasswordPath, handlers.showResetForm)
	router.Post(account.ResetPasswordPath, handlers.resetPassword)
	router.Use("/fonts", filesystem.New(filesystem.Config{
		Root:       http.FS(fontFiles),
		PathPrefix: "fonts",
		MaxAge:     fontMaxAgeSeconds,
	}))
	return nil
}

func (handlers *handlers) showVerifyForm(c *fiber.Ctx) error {
	email, err := handlers.accounts.GetTokenEmail(c.UserContext(), model.TokenPurposeVerifyEmail, c.Query("token"))
	if err != nil {
		return handlers.renderError(c, err, stateVerifyExpired)
	}
	return renderPage(c, fiber.StatusOK, view{State: stateVerifyForm, Email: email})
}

func (handlers *handlers) verifyEmail(c *fiber.Ctx) error {
	if err := handlers.accounts.VerifyEmail(c.UserContext(), c.Query("token")); err != nil {
		return handlers.renderError(c, err, stateVerifyExpired)
	}
	return renderPage(c, fiber.StatusOK, view{State: stateVerifyDone})
}

func (handlers *handlers) showResetForm(c *fiber.Ctx) error {
	return handlers.renderResetForm(c, fiber.StatusOK, "")
}

func (handlers *handlers) resetPassword(c *fiber.Ctx) error {
	password := c.FormValue("password")
	if handlers.passwordSchema.VisitJSON(password) != nil {
		return handlers.renderResetForm(c, fiber.StatusBadRequest, passwordErrorLength)
	}
	if password != c.FormValue("confirmation") {
		return handlers.renderResetForm(c, fiber.StatusBadRequest, passwordErrorMismatch)
	}
	if err := handlers.accounts.ResetPassword(c.UserContext(), c.Query("token"), password); err != nil {
		return handlers.renderError(c, err, stateResetExpired)
	}
	return renderPage(c, fiber.StatusOK, view{State: stateResetDone})
}

func (handlers *handlers) renderResetForm(c *fiber.Ctx, status int, cause passwordError) error {
	email, err := handlers.accounts.GetTokenEmail(c.UserContext(), model.TokenPurposeResetPassword, c.Query("token"))
	if err != nil {
		return handlers.renderError(c, err, stateResetExpired)
	}
	return renderPage(c, status, view{State: stateResetForm, Email: email, PasswordForm: &passwordForm{
		MinLength: handlers.passwordSchema.MinLength,
		MaxLength: *handlers.passwordSchema.MaxLength,
		Password:  string(c.Request().PostArgs().Peek("password")),
		Error:     cause,
	}})
}

func (handlers *handlers) renderError(c *fiber.Ctx, err error, expiredState state) error {
	if apperror.GetCode(err) == api.ErrorCodeTokenInvalid {
		return renderPage(c, fiber.StatusGone, view{State: expiredState})
	}
	handlers.logger.Error("page failed", "route", c.Route().Path, "error", err)
	return renderPage(c, fiber.StatusInternalServerError, view{State: stateFailed})
}
