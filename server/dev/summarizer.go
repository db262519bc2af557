package main

import (
	"context"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v2"

	"nangan.app/server/internal/summarizer"
)

// slowSummaryDelay is long enough to look at the spinner.
const slowSummaryDelay = 5 * time.Second

var fixedSummaries = map[summarizer.Language]string{
	summarizer.English: "• Rebar on level 12 is ready for checking.\n" +
		"• The crane lifts at 14:00. Keep zone C clear.\n" +
		"• Gate 2 is closed until Friday, so deliveries use gate 4.",
	summarizer.Thai: "• เหล็กชั้น 12 พร้อมให้ตรวจแล้ว\n" +
		"• เครนจะยกของเวลา 14:00 น. ห้ามเข้าโซน C\n" +
		"• ประตู 2 ปิดถึงวันศุกร์ ให้รถส่งของเข้าประตู 4",
}

var summarizerModes = []string{"working", "slow", "failing", "timeout"}

// fakeSummarizer returns fixed text, or behaves as its mode says.
type fakeSummarizer struct {
	mode atomic.Value
}

func (fake *fakeSummarizer) Summarize(_ context.Context, _ []summarizer.Line, language summarizer.Language) (string, error) {
	switch fake.mode.Load() {
	case "slow":
		time.Sleep(slowSummaryDelay)
	case "failing":
		return "", summarizer.ErrRefused
	case "timeout":
		return "", summarizer.ErrTimeout
	}
	return fixedSummaries[language], nil
}

// handleSetMode switches to the body's mode.
func (fake *fakeSummarizer) handleSetMode(c *fiber.Ctx) error {
	var request struct {
		Mode string `json:"mode"`
	}
	if err := c.BodyParser(&request); err != nil || !slices.Contains(summarizerModes, request.Mode) {
		return fiber.NewError(fiber.StatusBadRequest, "mode must be one of "+strings.Join(summarizerModes, ", "))
	}
	fake.mode.Store(request.Mode)
	return c.SendStatus(fiber.StatusNoContent)
}
