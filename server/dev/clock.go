package main

import (
	"context"
	"sync"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
)

const (
	timerResolution = 100 * time.Millisecond
	maxAdvance      = 10 * 365 * 24 * time.Hour
)

// advanceableClock follows real time and can also be moved forward, which fires due timers.
type advanceableClock struct {
	*clockwork.FakeClock
	mutex        sync.Mutex
	lastRealTime time.Time
}

// startClock returns a clock whose timers fire until ctx ends.
func startClock(ctx context.Context) *advanceableClock {
	now := time.Now()
	clock := &advanceableClock{FakeClock: clockwork.NewFakeClockAt(now), lastRealTime: now}
	go func() {
		for ctx.Err() == nil {
			time.Sleep(timerResolution)
			clock.addElapsedTime()
		}
	}()
	return clock
}

func (clock *advanceableClock) Now() time.Time {
	clock.addElapsedTime()
	return clock.FakeClock.Now()
}

func (clock *advanceableClock) addElapsedTime() {
	clock.mutex.Lock()
	defer clock.mutex.Unlock()
	now := time.Now()
	clock.Advance(now.Sub(clock.lastRealTime))
	clock.lastRealTime = now
}

// handleAdvance moves the clock forward by the body's seconds, runs the jobs that fall due and
// responds with the new time.
func (clock *advanceableClock) handleAdvance(c *fiber.Ctx, runDueJobs func(context.Context) error) error {
	var request struct {
		Seconds float64 `json:"seconds"`
	}
	if err := c.BodyParser(&request); err != nil || request.Seconds <= 0 || request.Seconds > maxAdvance.Seconds() {
		return fiber.NewError(fiber.StatusBadRequest, "seconds must be a positive number of at most ten years")
	}
	clock.Advance(time.Duration(request.Seconds * float64(time.Second)))
	if err := runDueJobs(c.UserContext()); err != nil {
		return err
	}
	return c.JSON(fiber.Map{"now": clock.Now().UTC()})
}
