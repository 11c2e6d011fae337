package roster

import (
	"bufio"
	"fmt"
	"io"
	"os"
	"time"

	"calendula/internal/api"
	"calendula/internal/localtime"
)

// CheckFile parses the roster at path with no database, and writes one CODE,YYYY-MM-DD line a row.
// If the file has faults it writes nothing, and the error names each. dateOrder may be empty.
func CheckFile(output io.Writer, path, dateOrder string) error {
	order := api.RosterDateOrder(dateOrder)
	if order != "" && !order.Valid() {
		return fmt.Errorf("date order must be day_first or month_first, got %q", dateOrder)
	}
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	// One byte more than the limit is enough for Parse to refuse the file.
	content, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if err != nil {
		return err
	}
	rows, err := Parse(content, Options{DateOrder: order, Today: localtime.GetDate(time.Now())})
	if err != nil {
		return err
	}
	buffered := bufio.NewWriter(output)
	for _, row := range rows {
		fmt.Fprintf(buffered, "%s,%s\n", row.Code, row.BirthDate.Format(time.DateOnly))
	}
	return buffered.Flush()
}
