package export

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/export/archive"
	"calendula/internal/problem"
	"calendula/internal/service"
)

const (
	// maxConcurrentDownloads bounds an instance's memory, CPU and connections outside the pool.
	maxConcurrentDownloads = 2
	// writeTimeout ends a download whose client has stopped reading.
	writeTimeout = time.Minute
	// downloadTimeout bounds how long a snapshot delays vacuuming.
	downloadTimeout = time.Hour

	actionStart     = "export.start"
	actionComplete  = "export.complete"
	actionInterrupt = "export.interrupt"
)

// contents is what a download will write. participantID is uuid.Nil for a whole site.
type contents struct {
	files         []archive.File
	participantID uuid.UUID
}

type contentLoader func(snapshot *db.Queries) (contents, error)

// download is a response that does its work while it is written.
type download func(http.ResponseWriter) error

func (d download) VisitExportTrialDataResponse(w http.ResponseWriter) error  { return d(w) }
func (d download) VisitExportAuditTrailResponse(w http.ResponseWriter) error { return d(w) }

// manifestScope says in manifest.json what an archive covers.
type manifestScope struct {
	RegistryID string `json:"registryId"`
	SiteName   string `json:"siteName"`
	api.ExportDetails
}

// newDownload reads from one snapshot, on a connection outside the pool, so that a slow client
// takes no connection from saves.
func (h *Handler) newDownload(ctx context.Context, details api.ExportDetails, loadContents contentLoader) download {
	return func(w http.ResponseWriter) error {
		if !h.downloads.TryAcquire(1) {
			return problem.New(http.StatusTooManyRequests, "export_busy", "%d exports are already running", maxConcurrentDownloads)
		}
		defer h.downloads.Release(1)
		ctx, cancel := context.WithTimeout(ctx, downloadTimeout)
		defer cancel()
		config := h.deps.Pool.Config().ConnConfig
		config.RuntimeParams["application_name"] = "calendula export"
		conn, err := pgx.ConnectConfig(ctx, config)
		if err != nil {
			return fmt.Errorf("open export connection: %w", err)
		}
		// Closing the connection ends its transaction, which has nothing to commit.
		defer conn.Close(ctx)
		tx, err := conn.BeginTx(ctx, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly})
		if err != nil {
			return fmt.Errorf("begin export snapshot: %w", err)
		}
		return h.sendArchive(ctx, w, db.New(tx), details, loadContents)
	}
}

// sendArchive returns an error only before the response has begun. After that it aborts the connection.
func (h *Handler) sendArchive(ctx context.Context, w http.ResponseWriter, snapshot *db.Queries, details api.ExportDetails, loadContents contentLoader) error {
	site, err := snapshot.GetExportSite(ctx, access.GetPrincipal(ctx).SiteID)
	if err != nil {
		return fmt.Errorf("read site: %w", err)
	}
	loaded, err := loadContents(snapshot)
	if err != nil {
		return err
	}
	exportID := uuid.NewString()
	recordEvent := func(ctx context.Context, action string) error {
		return h.deps.RunTx(ctx, func(tx service.Tx) error {
			return audit.Record(ctx, tx, audit.Event{Action: action, ParticipantID: loaded.participantID, ResourceID: exportID, After: details})
		})
	}
	if err := recordEvent(ctx, actionStart); err != nil {
		return err
	}

	w.Header().Set("Content-Type", "application/zip")
	w.Header().Set("Content-Disposition", fmt.Sprintf(`attachment; filename="%s-%s-%s.zip"`, site.RegistryID, details.Content, h.deps.Now().UTC().Format("20060102T150405Z")))
	client, digest := &deadlineWriter{response: w}, sha256.New()
	err = archive.Write(ctx, io.MultiWriter(client, digest), manifestScope{site.RegistryID, site.Name, details}, loaded.files)
	if err == nil {
		details.ByteCount, details.Sha256 = &client.byteCount, new(hex.EncodeToString(digest.Sum(nil)))
		err = recordEvent(context.WithoutCancel(ctx), actionComplete)
	}
	if err == nil {
		return nil
	}
	err = errors.Join(err, recordEvent(context.WithoutCancel(ctx), actionInterrupt))
	slog.WarnContext(ctx, "export interrupted", "export_id", exportID, "error", err)
	panic(http.ErrAbortHandler)
}

// deadlineWriter gives each write its own deadline, and counts the bytes written.
type deadlineWriter struct {
	response  http.ResponseWriter
	byteCount int64
}

func (w *deadlineWriter) Write(content []byte) (int, error) {
	if err := http.NewResponseController(w.response).SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return 0, fmt.Errorf("set write deadline: %w", err)
	}
	writtenCount, err := w.response.Write(content)
	w.byteCount += int64(writtenCount)
	return writtenCount, err
}
