// Command mailbox runs a loopback SMTP server with STARTTLS, for tests of the production binary.
// Over HTTP it serves /readyz, /smtp (its port and certificate) and /messages?to=ADDRESS.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"net/http"
	"os"
	"time"

	"calendula/dev/mailbox"
	"calendula/internal/mail"
)

func main() {
	httpPort := flag.Int("http-port", 8025, "loopback port of the HTTP routes")
	flag.Parse()
	if err := serveMailbox(*httpPort); err != nil {
		fmt.Fprintln(os.Stderr, "mailbox:", err)
		os.Exit(1)
	}
}

func serveMailbox(httpPort int) error {
	box, certificate, err := mailbox.StartWithTLS(context.Background(), func(mail.Message) {})
	if err != nil {
		return err
	}
	defer box.Close()
	mux := http.NewServeMux()
	mux.Handle("GET /messages", box)
	mux.HandleFunc("GET /readyz", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusOK) })
	mux.HandleFunc("GET /smtp", func(w http.ResponseWriter, _ *http.Request) {
		// A write error means that the client has disconnected.
		_ = json.NewEncoder(w).Encode(map[string]any{"port": box.Port, "certificate": string(certificate)})
	})
	server := &http.Server{Addr: fmt.Sprintf("127.0.0.1:%d", httpPort), Handler: mux, ReadHeaderTimeout: 10 * time.Second}
	return server.ListenAndServe()
}
