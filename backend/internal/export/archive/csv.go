package archive

import (
	"context"
	"encoding/csv"
	"io"
)

// field is a column's row in the data dictionary.
type field struct{ fileName, name, typeName, description string }

// Column declares a CSV column once, for both its cells and the data dictionary.
type Column[Row any] struct {
	field
	formatCell func(Row) string
}

// NewColumn returns a column whose type is that of getValue's result.
func NewColumn[Row any, V Value](name, description string, getValue func(Row) V) Column[Row] {
	var zero V
	return Column[Row]{
		field:      field{name: name, typeName: getTypeName(zero), description: description},
		formatCell: func(row Row) string { return formatValue(getValue(row)) },
	}
}

// NewCSV returns a UTF-8 file with a header row.
func NewCSV[Row any](name, description string, source Source[Row], columns ...Column[Row]) File {
	file := File{name: name, description: description}
	for _, column := range columns {
		column.fileName = name
		file.fields = append(file.fields, column.field)
	}
	file.write = func(ctx context.Context, w io.Writer) (int, error) { return writeCSV(ctx, w, source, columns) }
	return file
}

func writeCSV[Row any](ctx context.Context, w io.Writer, source Source[Row], columns []Column[Row]) (rowCount int, err error) {
	writer := csv.NewWriter(w)
	cells := make([]string, len(columns))
	for index, column := range columns {
		cells[index] = column.name
	}
	if err := writer.Write(cells); err != nil {
		return 0, err
	}
	err = source(ctx, func(rows []Row) error {
		for _, row := range rows {
			for index, column := range columns {
				cells[index] = column.formatCell(row)
			}
			if err := writer.Write(cells); err != nil {
				return err
			}
		}
		rowCount += len(rows)
		return nil
	})
	if err != nil {
		return 0, err
	}
	writer.Flush()
	return rowCount, writer.Error()
}

// AppendDictionary returns files and a data dictionary that describes each of their columns.
func AppendDictionary(files ...File) []File {
	var fields []field
	for _, file := range files {
		fields = append(fields, file.fields...)
	}
	return append(files, NewCSV("data_dictionary.csv", "One row for each column of the other CSV files.", NewSliceSource(fields),
		NewColumn("file", "", func(f field) string { return f.fileName }),
		NewColumn("column", "", func(f field) string { return f.name }),
		NewColumn("type", "", func(f field) string { return f.typeName }),
		NewColumn("description", "", func(f field) string { return f.description }),
	))
}
