package app

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/go-co-op/gocron/v2"

	"nangan.app/server/internal/activity"
	"nangan.app/server/internal/messageindex"
)

// jobInterval is how often due rows are polled. It is real time; Options.Clock decides what is due.
const jobInterval = 5 * time.Second

// disconnectInterval bounds how long a socket outlives the operator command that revoked it.
const disconnectInterval = time.Second

// callInterval bounds how long a call outlives its timeout, and a participant their right to it.
const callInterval = 500 * time.Millisecond

// RunDueJobs runs every periodic job once and waits until their notifications have reached the
// gateway. Call it after advancing a fake clock.
func (app *App) RunDueJobs(ctx context.Context) error {
	return errors.Join(app.Accounts.DisconnectPendingDevices(ctx), app.Calls.Reconcile(ctx), app.Activity.Flush(ctx),
		app.createSearchSegments(ctx), app.runPeriodicJobs(ctx), app.FlushNotifications(ctx))
}

// FlushNotifications waits until the gateway has the notifications of every finished request.
func (app *App) FlushNotifications(ctx context.Context) error {
	return app.dispatcher.Flush(ctx)
}

func (app *App) runPeriodicJobs(ctx context.Context) error {
	app.jobMutex.Lock()
	defer app.jobMutex.Unlock()
	return errors.Join(
		app.Important.SendDueReminders(ctx),
		app.Deletions.PurgeDeletedAccounts(ctx),
		app.Attachments.Purge(ctx),
		app.DB.Scrub(ctx),
	)
}

// createSearchSegments is a job of its own, because a large backlog must not delay reminders.
func (app *App) createSearchSegments(ctx context.Context) error {
	app.segmentMutex.Lock()
	defer app.segmentMutex.Unlock()
	return messageindex.CreateSegments(ctx, app.DB)
}

// startScheduler returns a running scheduler. The caller must shut it down.
func (app *App) startScheduler() (gocron.Scheduler, error) {
	scheduler, err := gocron.NewScheduler(gocron.WithGlobalJobOptions(gocron.WithSingletonMode(gocron.LimitModeReschedule)))
	if err != nil {
		return nil, fmt.Errorf("create scheduler: %w", err)
	}
	_, periodicError := scheduler.NewJob(gocron.DurationJob(jobInterval), app.newTask(app.runPeriodicJobs))
	_, orphanError := scheduler.NewJob(gocron.OneTimeJob(gocron.OneTimeJobStartImmediately()), app.newTask(app.Attachments.RemoveOrphans))
	_, disconnectError := scheduler.NewJob(gocron.DurationJob(disconnectInterval), app.newTask(app.Accounts.DisconnectPendingDevices))
	_, callError := scheduler.NewJob(gocron.DurationJob(callInterval), app.newTask(app.Calls.Reconcile))
	_, activityError := scheduler.NewJob(gocron.DurationJob(activity.FlushInterval), app.newTask(app.Activity.Flush))
	_, searchError := scheduler.NewJob(gocron.DurationJob(jobInterval), app.newTask(app.createSearchSegments))
	if err := errors.Join(periodicError, disconnectError, orphanError, callError, activityError, searchError); err != nil {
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
