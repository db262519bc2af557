package pages

import (
	"net/http"
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/filesystem"
)

// DesktopPath is where the computer client is served.
const DesktopPath = "/app"

// desktopSecurityPolicy allows no inline script or style. The hash is that of the empty style
// element into which react-native-web inserts its rules through CSSOM.
const desktopSecurityPolicy = "default-src 'none'; script-src 'self'; " +
	"style-src 'self' 'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='; font-src 'self'; " +
	"img-src 'self' blob:; media-src 'self' blob:; connect-src 'self' blob:; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

// MountDesktop serves the built computer client from directory.
func MountDesktop(router fiber.Router, directory string) {
	router.Use(DesktopPath+"/", func(c *fiber.Ctx) error {
		// Relative asset URLs need the trailing slash.
		if c.Path() == DesktopPath {
			return c.Redirect(DesktopPath + "/")
		}
		c.Set(fiber.HeaderContentSecurityPolicy, desktopSecurityPolicy)
		c.Set(fiber.HeaderPermissionsPolicy, "microphone=(self)")
		c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
		// The bundler puts a content hash in the name of each file under assets.
		if strings.HasPrefix(c.Path(), DesktopPath+"/assets/") {
			c.Set(fiber.HeaderCacheControl, "max-age=31536000, immutable")
		} else {
			c.Set(fiber.HeaderCacheControl, "no-cache")
		}
		return c.Next()
	})
	router.Use(DesktopPath, filesystem.New(filesystem.Config{Root: http.Dir(directory)}))
}
