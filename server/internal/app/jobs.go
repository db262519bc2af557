package app

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/go-co-op/gocron/v2"
)

// jobInterval is how often due rows are polled. It is real time; Options.Clock decides what is due.
const jobInterval = 5 * time.Second

// RunDueJobs runs every periodic job once and waits until their notifications have reached the
// gateway. Call it after advancing a fake clock.
func (app *App) RunDueJobs(ctx context.Context) error {
	return errors.Join(app.runPeriodicJobs(ctx), app.FlushNotifications(ctx))
}

// FlushNotifications waits until the gateway has the notifications of every finished request.
func (app *App) FlushNotifications(ctx context.Context) error {
	return app.dispatcher.Flush(ctx)
}

func (app *App) runPeriodicJobs(ctx context.Context) error {
	app.jobMutex.Lock()
	defer app.jobMutex.Unlock()
	return errors.Join(app.Important.SendDueReminders(ctx), app.Attachments.Purge(ctx), app.DB.Scrub(ctx))
}

// startScheduler returns a running scheduler. The caller must shut it down.
func (app *App) startScheduler() (gocron.Scheduler, error) {
	scheduler, err := gocron.NewScheduler(gocron.WithGlobalJobOptions(gocron.WithSingletonMode(gocron.LimitModeReschedule)))
	if err != nil {
		return nil, fmt.Errorf("create scheduler: %w", err)
	}
	_, periodicError := scheduler.NewJob(gocron.DurationJob(jobInterval), app.newTask(app.runPeriodicJobs))
	_, orphanError := scheduler.NewJob(gocron.OneTimeJob(gocron.OneTimeJobStartImmediately()), app.newTask(app.Attachments.RemoveOrphans))
	if err := errors.Join(periodicError, orphanError); err != nil {
		return nil, errors.Join(fmt.Errorf("schedule jobs: %w", err), scheduler.Shutdown())
	}
	scheduler.Start()
	return scheduler, nil
}

// newTask logs the failure of run. The scheduler cancels ctx when it shuts down.
func (app *App) newTask(run func(ctx context.Context) error) gocron.Task {
	return gocron.NewTask(func(ctx context.Context) {
		if err := run(ctx); err != nil && ctx.Err() == nil {
			app.logger.Error("job failed", "error", err)
		}
	})
}
