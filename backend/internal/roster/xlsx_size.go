package roster

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"path"
	"strings"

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
		if extension := strings.ToLower(path.Ext(part.Name)); extension != ".xml" && extension != ".rels" {
			continue
		}
		if err := size.measurePart(part); err != nil {
			return err
		}
	}
	return nil
}

func (s *workbookSize) measurePart(part *zip.File) error {
	reader, err := part.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	decoder := xml.NewDecoder(reader)
	// Only element names and byte offsets matter here, so no charset needs converting.
	decoder.CharsetReader = func(_ string, input io.Reader) (io.Reader, error) { return input, nil }
	isWorksheet := strings.HasPrefix(part.Name, "xl/worksheets/")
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
				rowCellCount = 0
			case name == "c" && isWorksheet:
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
	return newFileFault(api.RosterFaultCauseWorkbookTooLarge)
}

func (s *workbookSize) exceedsLimit() bool {
	maxRowBytes := s.maxRowCellCount * (cellOverheadBytes + s.maxSharedStringBytes)
	return maxRowBytes > maxExpandedBytes || s.decodedElementCount > maxDecodedElementCount
}
