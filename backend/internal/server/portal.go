package server

import (
	"compress/gzip"
	"io/fs"
	"net/http"
	"os"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

// mountPortal serves the built portal. A path that names no file is one of the portal's own routes.
func mountPortal(router chi.Router, directory string) {
	files := os.DirFS(directory)
	redirect := http.RedirectHandler("/portal/", http.StatusFound)
	router.Handle("/", redirect)
	router.Handle("/portal", redirect)
	router.With(middleware.Compress(gzip.DefaultCompression)).Get("/portal/*", func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Security-Policy", portalContentPolicy)
		name := chi.URLParam(r, "*")
		// Vite puts a content hash in the name of every file under assets/.
		if strings.HasPrefix(name, "assets/") {
			w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
		} else {
			w.Header().Set("Cache-Control", "no-cache")
			if info, err := fs.Stat(files, name); err != nil || info.IsDir() {
				name = "index.html"
			}
		}
		http.ServeFileFS(w, r, files, name)
	})
}
