package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
)

// serveMetrics runs server on address, in the background, and returns the bound address.
func serveMetrics(server *http.Server, address string, logger *slog.Logger) (string, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return "", fmt.Errorf("NANGAN_METRICS_ADDRESS: %w", err)
	}
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			logger.Error("metrics server failed", "error", err)
		}
	}()
	return listener.Addr().String(), nil
}
