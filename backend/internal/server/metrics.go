package server

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"calendula/internal/realtime"
	"calendula/internal/service"
)

// metrics are one instance's Prometheus metrics.
type metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

func newMetrics(deps *service.Dependencies, hub *realtime.Hub) *metrics {
	m := &metrics{
		registry: prometheus.NewRegistry(),
		requestDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "calendula_http_request_duration_seconds", Help: "Time to answer an HTTP request.",
		}, []string{"route", "status"}),
	}
	m.registry.MustRegister(
		m.requestDuration,
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: "calendula_open_sockets", Help: "Connected Socket.IO clients."},
			func() float64 { return float64(hub.CountSockets()) }),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: "calendula_database_connections_in_use", Help: "Pool connections in use."},
			func() float64 { return float64(deps.Pool.Stat().AcquiredConns()) }),
	)
	return m
}

// observeRequest groups requests that matched no route, so that clients cannot add label values.
func (m *metrics) observeRequest(method, route string, status int, duration time.Duration) {
	label := "unmatched"
	if route != "" {
		label = method + " " + route
	}
	m.requestDuration.WithLabelValues(label, strconv.Itoa(status)).Observe(duration.Seconds())
}

func (m *metrics) startServer(ctx context.Context, address string) (*http.Server, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	metricsServer := &http.Server{Handler: mux, ReadHeaderTimeout: 10 * time.Second}
	// Serve returns when the caller closes the server.
	go func() { _ = metricsServer.Serve(listener) }()
	return metricsServer, nil
}
