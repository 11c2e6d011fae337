package server

import (
	"net/http"

	"calendula/internal/config"
)

// dailyHosts serve the call engine and carry its signalling.
const dailyHosts = "*.daily.co *.dailywebrtc.com *.dailywebrtc.net"

// portalContentPolicy allows inline styles, which Mantine needs, and no inline script.
const portalContentPolicy = "default-src 'self'; script-src 'self' " + dailyHosts + "; connect-src 'self' wss: " + dailyHosts +
	"; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; media-src 'self' blob:; worker-src 'self' blob:" +
	"; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"

func setSecurityHeaders(cfg config.Config) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			header := w.Header()
			header.Set("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
			header.Set("X-Content-Type-Options", "nosniff")
			header.Set("Referrer-Policy", "same-origin")
			if cfg.PublicURL.Scheme == "https" {
				header.Set("Strict-Transport-Security", "max-age=31536000")
			}
			next.ServeHTTP(w, r)
		})
	}
}
