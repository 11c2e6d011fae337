package roster

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"path"
	"strings"

	"golang.org/x/net/html/charset"

	"calendula/internal/api"
)

const (
	// maxExpandedBytes bounds the unzipped workbook, and separately the text of its cells.
	maxExpandedBytes = 64 << 20
	// maxDecodedElementCount bounds the parts that excelize decodes whole: all but the worksheets.
	maxDecodedElementCount = 1_000_000
	// cellOverheadBytes is the size of a string header, which an empty cell costs too.
	cellOverheadBytes = 16
)

// workbookSize holds the measures that decide how much memory excelize will allocate.
type workbookSize struct {
	decodedElementCount  int
	maxSharedStringBytes int
	maxRowCellCount      int
}

// checkWorkbookSize refuses a small file that would expand enormously, either by compression or by
// cells that all refer to one long shared string. It streams the parts and keeps none of them.
func checkWorkbookSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return err
	}
	// archive/zip fails a read beyond a part's declared size, so the declared sizes can be trusted.
	remainingBytes := uint64(maxExpandedBytes)
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes {
			return newFileFault(api.RosterFaultCauseWorkbookTooLarge)
		}
		remainingBytes -= part.UncompressedSize64
	}
	var size workbookSize
	for _, part := range archive.File {
		// A worksheet may have any name, so every part is measured. One such as an image is not XML.
		err := size.measurePart(part)
		if size.exceedsLimit() {
			return newFileFault(api.RosterFaultCauseWorkbookTooLarge)
		}
		if extension := strings.ToLower(path.Ext(part.Name)); err != nil && (extension == ".xml" || extension == ".rels") {
			return err
		}
	}
	return nil
}

// measurePart reads part until it ends, is malformed or exceeds a limit.
func (s *workbookSize) measurePart(part *zip.File) error {
	reader, err := part.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	decoder := xml.NewDecoder(reader)
	// The same conversion as in excelize, which therefore reads no further than this decoder.
	decoder.CharsetReader = charset.NewReaderLabel
	isWorksheet := strings.HasPrefix(part.Name, "xl/worksheets/")
	// The calculation chain has c elements too, but no rows.
	var hasRow bool
	var rowCellCount int
	var sharedStringOffset int64
	for !s.exceedsLimit() {
		token, err := decoder.RawToken()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		switch element := token.(type) {
		case xml.StartElement:
			switch name := element.Name.Local; {
			case name == "si":
				sharedStringOffset = decoder.InputOffset()
			case name == "row":
				hasRow, rowCellCount = true, 0
			case name == "c" && hasRow:
				rowCellCount++
				s.maxRowCellCount = max(s.maxRowCellCount, rowCellCount)
			}
			if !isWorksheet {
				s.decodedElementCount++
			}
		case xml.EndElement:
			if element.Name.Local == "si" {
				s.maxSharedStringBytes = max(s.maxSharedStringBytes, int(decoder.InputOffset()-sharedStringOffset))
			}
		}
	}
	return nil
}

func (s *workbookSize) exceedsLimit() bool {
	maxRowBytes := s.maxRowCellCount * (cellOverheadBytes + s.maxSharedStringBytes)
	return maxRowBytes > maxExpandedBytes || s.decodedElementCount > maxDecodedElementCount
}
