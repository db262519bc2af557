// Package metrics serves Prometheus metrics. docs/operations.md lists them.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Requests records answered requests. It is safe for concurrent use.
type Requests struct {
	durations *prometheus.HistogramVec
}

// NewRequests returns an empty histogram.
func NewRequests() Requests {
	return Requests{prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "nangan_http_request_duration_seconds",
		Help:    "Time until the response is ready to send.",
		Buckets: []float64{0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10},
	}, []string{"method", "route", "status"})}
}

// Observe records one request. route is a pattern, never a URL, which bounds the number of series.
func (requests Requests) Observe(method, route string, status int, duration time.Duration) {
	requests.durations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewServer returns an HTTP server for GET /metrics. It calls countDevices at each scrape.
func NewServer(requests Requests, countDevices func() int) *http.Server {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		requests.durations,
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "nangan_connected_devices",
			Help: "Devices with an authenticated socket.",
		}, func() float64 { return float64(countDevices()) }),
	)
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return &http.Server{Handler: routes, ReadTimeout: 10 * time.Second}
}
