package inbox

import (
	_ "embed"
	"html/template"
	"slices"

	"github.com/gofiber/fiber/v2"
)

var (
	//go:embed inbox.gohtml
	pageSource   string
	pageTemplate = template.Must(template.New("inbox").Parse(pageSource))
)

// Mount serves the inbox as a page, newest first, and as JSON, oldest first.
func (inbox *Inbox) Mount(router fiber.Router) {
	router.Get("/dev/inbox.json", func(c *fiber.Ctx) error {
		return c.JSON(inbox.GetContents())
	})
	router.Get("/dev/inbox", func(c *fiber.Ctx) error {
		contents := inbox.GetContents()
		slices.Reverse(contents.Mails)
		slices.Reverse(contents.SMS)
		slices.Reverse(contents.Pushes)
		return pageTemplate.Execute(c.Type("html", "utf-8"), contents)
	})
}
