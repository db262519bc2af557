// Command nangan runs the production server, or with arguments an operator command.
// docs/configuration.md lists its variables, and docs/operations.md the commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"nangan.app/server/internal/app"
	"nangan.app/server/internal/config"
	"nangan.app/server/internal/httpapi"
	"nangan.app/server/internal/mail"
	"nangan.app/server/internal/metrics"
	"nangan.app/server/internal/sms"
	"nangan.app/server/internal/summarizer"
	"nangan.app/server/internal/webhook"
)

const passwordCost = 12

func main() {
	if len(os.Args) > 1 {
		if err := runCommand(os.Getenv("NANGAN_DATA_DIRECTORY"), os.Args[1:], os.Stdout); err != nil {
			printCommandError(err)
			os.Exit(1)
		}
		return
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		fmt.Fprintf(os.Stderr, "invalid configuration:\n%v\n", err)
		os.Exit(1)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	if err := runServer(settings, logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
	logger.Info("server stopped")
}

func runServer(settings config.Config, logger *slog.Logger) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	var pushRelay *webhook.Client
	if settings.PushRelayURL != "" {
		pushRelay = webhook.NewClient("push relay", settings.PushRelayURL, settings.PushRelayToken)
	}
	var summaryClient summarizer.Summarizer
	if settings.SummarizerURL != "" {
		summaryClient, err = summarizer.NewClient(summarizer.Config{
			BaseURL: settings.SummarizerURL,
			Model:   settings.SummarizerModel,
			APIKey:  settings.SummarizerAPIKey,
			Timeout: settings.SummarizerTimeout,
		})
		if err != nil {
			return err
		}
	}
	requests := metrics.NewRequests()
	var observeRequest httpapi.RequestObserver
	if settings.MetricsAddress != "" {
		observeRequest = requests.Observe
	}
	server, err := app.New(ctx, app.Options{
		ObserveRequest:   observeRequest,
		DesktopDirectory: settings.DesktopDirectory,
		Summarizer:       summaryClient,
		DataDirectory:    settings.DataDirectory,
		PublicURL:        settings.PublicURL,
		TrustedProxies:   settings.TrustedProxies,
		Limits:           settings.Limits,
		ICE:              settings.ICE,
		AllowedDomains:   settings.AllowedDomains,
		BlockedDomains:   settings.BlockedDomains,
		PushRelay:        pushRelay,
		PasswordCost:     passwordCost,
		Clock:            clockwork.NewRealClock(),
		Logger:           logger,
		Mail: mail.NewSMTPSender(mail.SMTPOptions{
			Host:       settings.SMTPHost,
			Port:       int(settings.SMTPPort),
			Username:   settings.SMTPUsername,
			Password:   settings.SMTPPassword,
			From:       settings.MailFrom,
			Encryption: settings.SMTPEncryption,
		}),
		SMS: sms.NewGatewaySender(settings.SMSGatewayURL, settings.SMSGatewayToken),
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	var metricsAddress string
	if settings.MetricsAddress != "" {
		metricsServer := metrics.NewServer(requests, server.CountConnectedDevices)
		defer func() { err = errors.Join(err, metricsServer.Close()) }()
		if metricsAddress, err = serveMetrics(metricsServer, settings.MetricsAddress, logger); err != nil {
			return err
		}
	}
	configureGC()
	go releaseMemoryWhenIdle(ctx)
	listener, err := net.Listen("tcp", settings.Address)
	if err != nil {
		return fmt.Errorf("NANGAN_ADDRESS: %w", err)
	}
	logger.Info("server listening", "address", listener.Addr().String(), "metricsAddress", metricsAddress)
	return server.Serve(ctx, listener)
}
