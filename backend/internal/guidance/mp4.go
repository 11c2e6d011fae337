package guidance

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"slices"
)

// nonVideoBrands are the major brands of files that share MP4's box structure: QuickTime and audio.
var nonVideoBrands = []string{"qt  ", "M4A ", "M4B "}

// readMP4Duration checks the box structure of an MP4 file (ISO/IEC 14496-12) and returns its
// duration in seconds. It does not check the codecs.
func readMP4Duration(file *io.SectionReader) (float64, error) {
	boxes, err := readBoxes(file, "ftyp", "moov", "mdat")
	if err != nil {
		return 0, err
	}
	brand := make([]byte, 4)
	if _, err := io.ReadFull(boxes["ftyp"], brand); err != nil || slices.Contains(nonVideoBrands, string(brand)) {
		return 0, fmt.Errorf("major brand %q is not supported", brand)
	}
	movieBoxes, err := readBoxes(boxes["moov"], "mvhd")
	if err != nil {
		return 0, err
	}
	return readMovieDuration(movieBoxes["mvhd"])
}

// readBoxes returns the payloads of parent's child boxes of requiredTypes, by type.
func readBoxes(parent *io.SectionReader, requiredTypes ...string) (map[string]*io.SectionReader, error) {
	payloads := map[string]*io.SectionReader{}
	for offset := int64(0); offset < parent.Size(); {
		header := make([]byte, 16)
		// A short read leaves zeros, and the size check below then refuses a truncated header.
		_, _ = parent.ReadAt(header, offset)
		size, boxType, headerSize := int64(binary.BigEndian.Uint32(header)), string(header[4:8]), int64(8)
		switch size {
		case 0: // The box extends to the end of its parent.
			size = parent.Size() - offset
		case 1: // A 64-bit size follows the type.
			size, headerSize = int64(binary.BigEndian.Uint64(header[8:])), 16
		}
		if size < headerSize || size > parent.Size()-offset {
			return nil, fmt.Errorf("the box at offset %d has an invalid size", offset)
		}
		if slices.Contains(requiredTypes, boxType) {
			payloads[boxType] = io.NewSectionReader(parent, offset+headerSize, size-headerSize)
		}
		offset += size
	}
	for _, boxType := range requiredTypes {
		if payloads[boxType] == nil {
			return nil, fmt.Errorf("box %s is missing", boxType)
		}
	}
	return payloads, nil
}

func readMovieDuration(movieHeader io.Reader) (float64, error) {
	fields := make([]byte, 32)
	if _, err := io.ReadFull(movieHeader, fields); err != nil {
		return 0, errors.New("box mvhd is truncated")
	}
	unitsPerSecond, unitCount := binary.BigEndian.Uint32(fields[12:]), uint64(binary.BigEndian.Uint32(fields[16:]))
	if has64BitTimes := fields[0] == 1; has64BitTimes {
		unitsPerSecond, unitCount = binary.BigEndian.Uint32(fields[20:]), binary.BigEndian.Uint64(fields[24:])
	}
	if unitsPerSecond == 0 || unitCount == 0 {
		return 0, errors.New("box mvhd has no duration")
	}
	return float64(unitCount) / float64(unitsPerSecond), nil
}
