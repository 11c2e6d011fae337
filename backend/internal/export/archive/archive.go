// Package archive streams CSV and NDJSON files into a ZIP archive whose bytes depend only on their rows.
package archive

import (
	"archive/zip"
	"bufio"
	"compress/flate"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"time"
)

const bufferSize = 32 << 10

// modifiedTime is the earliest time that ZIP can store. The real time would differ between two exports.
var modifiedTime = time.Date(1980, time.January, 2, 0, 0, 0, 0, time.UTC)

// File is one member of an archive.
type File struct {
	name        string
	description string
	fields      []field
	write       func(ctx context.Context, w io.Writer) (rowCount int, err error)
}

// Source passes a file's rows to emit, in batches that are small enough to hold in memory.
type Source[Row any] func(ctx context.Context, emit func([]Row) error) error

// NewSliceSource returns a Source for rows that are already in memory.
func NewSliceSource[Row any](rows []Row) Source[Row] {
	return func(_ context.Context, emit func([]Row) error) error { return emit(rows) }
}

// NewNDJSON returns a file with one JSON value a line.
func NewNDJSON[Row any](name, description string, source Source[Row]) File {
	write := func(ctx context.Context, w io.Writer) (rowCount int, err error) {
		encoder := json.NewEncoder(w)
		err = source(ctx, func(rows []Row) error {
			for index := range rows {
				if err := encoder.Encode(&rows[index]); err != nil {
					return err
				}
			}
			rowCount += len(rows)
			return nil
		})
		return rowCount, err
	}
	return File{name: name, description: description, write: write}
}

type manifest struct {
	Scope any             `json:"scope"`
	Files []manifestEntry `json:"files"`
}

type manifestEntry struct {
	Name        string `json:"name"`
	Description string `json:"description"`
	RowCount    int    `json:"rowCount"`
	SHA256      string `json:"sha256"`
}

// Write writes files, then manifest.json with scope and each file's row count and digest. After an
// error it omits ZIP's central directory, so that the partial output does not open as an archive.
func Write(ctx context.Context, w io.Writer, scope any, files []File) error {
	archive := zip.NewWriter(w)
	archive.RegisterCompressor(zip.Deflate, func(w io.Writer) (io.WriteCloser, error) { return flate.NewWriter(w, flate.BestSpeed) })
	contents := manifest{Scope: scope}
	for _, file := range files {
		entry, err := addFile(ctx, archive, file)
		if err != nil {
			return fmt.Errorf("write %s: %w", file.name, err)
		}
		contents.Files = append(contents.Files, entry)
	}
	_, err := addFile(ctx, archive, File{name: "manifest.json", write: func(_ context.Context, w io.Writer) (int, error) {
		encoder := json.NewEncoder(w)
		encoder.SetIndent("", "  ")
		return 1, encoder.Encode(contents)
	}})
	if err != nil {
		return fmt.Errorf("write manifest.json: %w", err)
	}
	return archive.Close()
}

func addFile(ctx context.Context, archive *zip.Writer, file File) (manifestEntry, error) {
	member, err := archive.CreateHeader(&zip.FileHeader{Name: file.name, Method: zip.Deflate, Modified: modifiedTime})
	if err != nil {
		return manifestEntry{}, err
	}
	digest := sha256.New()
	buffer := bufio.NewWriterSize(io.MultiWriter(member, digest), bufferSize)
	rowCount, err := file.write(ctx, buffer)
	if err != nil {
		return manifestEntry{}, err
	}
	if err := buffer.Flush(); err != nil {
		return manifestEntry{}, err
	}
	return manifestEntry{Name: file.name, Description: file.description, RowCount: rowCount, SHA256: hex.EncodeToString(digest.Sum(nil))}, nil
}
