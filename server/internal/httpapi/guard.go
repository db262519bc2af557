package httpapi

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"

	"nangan.app/server/api"
	"nangan.app/server/internal/account"
	"nangan.app/server/internal/apperror"
)

type (
	callerKey        struct{}
	clientAddressKey struct{}
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// registerGuards puts authentication, the write limit and validation in front of the contract's
// streaming operations, or of all its others, so a new operation is protected unless openapi.yaml
// declares it public.
func registerGuards(router fiber.Router, contract *openapi3.T, services Services, streaming bool) {
	for path, pathItem := range contract.Paths.Map() {
		routePath := pathParameterPattern.ReplaceAllString(path, ":$1")
		for method, operation := range pathItem.Operations() {
			if isStreaming(operation) != streaming {
				continue
			}
			guard := newGuard(method, operation, services)
			router.Add(method, routePath, guard)
			// Fiber also routes HEAD requests to a GET handler.
			if method == fiber.MethodGet {
				router.Head(routePath, guard)
			}
		}
	}
}

// isStreaming reports whether the operation has a handler that is not generated.
func isStreaming(operation *openapi3.Operation) bool {
	return slices.Contains(operation.Tags, "streaming")
}

func newGuard(method string, operation *openapi3.Operation, services Services) fiber.Handler {
	isPublic := operation.Security != nil && len(*operation.Security) == 0
	allowsOnboarding := operation.Extensions["x-onboarding"] == true
	isLimited := method != fiber.MethodGet && operation.Extensions["x-rate-limit-exempt"] != true
	return func(c *fiber.Ctx) error {
		ctx := context.WithValue(c.UserContext(), clientAddressKey{}, resolveClientAddress(c))
		if !isPublic {
			caller, err := authenticateRequest(c, services.Accounts, allowsOnboarding)
			if err == nil && isLimited {
				err = services.WriteLimiter.Acquire(caller.UserID)
			}
			if err != nil {
				return err
			}
			ctx = context.WithValue(ctx, callerKey{}, caller)
		}
		c.SetUserContext(ctx)
		c.Set(fiber.HeaderCacheControl, "no-store")
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
		if err := validateRequest(c, operation); err != nil {
			return err
		}
		return c.Next()
	}
}

func authenticateRequest(c *fiber.Ctx, accounts *account.Service, allowsOnboarding bool) (account.Caller, error) {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return account.Caller{}, apperror.New(apperror.Unauthorized, api.ErrorCodeUnauthorized,
			"the Authorization header has no Bearer token")
	}
	caller, err := accounts.Authenticate(c.UserContext(), token)
	if err == nil && !caller.IsOnboarded && !allowsOnboarding {
		return account.Caller{}, apperror.New(apperror.Forbidden, api.ErrorCodeOnboardingIncomplete,
			"the account needs a verified email, a phone number and a display name")
	}
	return caller, err
}

// resolveClientAddress returns the address that a trusted proxy appended to X-Forwarded-For, or
// else the peer's. Earlier entries of that header come from the client and can be forged.
func resolveClientAddress(c *fiber.Ctx) string {
	headerValues := c.Request().Header.PeekAll(fiber.HeaderXForwardedFor)
	if len(headerValues) == 0 || !c.IsProxyTrusted() {
		return c.IP()
	}
	addresses := strings.Split(string(headerValues[len(headerValues)-1]), ",")
	return strings.TrimSpace(addresses[len(addresses)-1])
}

// getCaller returns the authenticated caller. It panics in a public operation.
func getCaller(ctx context.Context) account.Caller {
	return ctx.Value(callerKey{}).(account.Caller)
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressKey{}).(string)
}
