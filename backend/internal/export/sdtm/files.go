package sdtm

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"

	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
)

func newConstantColumn[Row any](name, description, value string) archive.Column[Row] {
	return archive.NewColumn(name, description, func(Row) string { return value })
}

func newStudyColumn[Row any](d *dataset.Dataset) archive.Column[Row] {
	return newConstantColumn[Row]("STUDYID", "Study Identifier: the trial's registry number.", d.Site.RegistryID)
}

func newSubjectColumn[Row interface{ GetDay() dataset.Day }](d *dataset.Dataset) archive.Column[Row] {
	return archive.NewColumn("USUBJID", "Unique Subject Identifier: STUDYID, a hyphen and the participant code.",
		func(r Row) string { return d.Site.RegistryID + "-" + r.GetDay().ParticipantCode })
}

func buildDomainFile(d *dataset.Dataset, domain, description string, listFindings findingLister) archive.File {
	type row = finding
	return archive.NewCSV(getFileName(domain), description, dataset.NewSource(d, listFindings),
		newStudyColumn[row](d),
		newConstantColumn[row]("DOMAIN", "Domain Abbreviation.", domain),
		newSubjectColumn[row](d),
		archive.NewColumn(domain+"SEQ", "Sequence Number, within the subject and this export.", func(r row) int { return r.sequence }),
		archive.NewColumn(domain+"GRPID", "Group ID: the id of the entry, survey or reading.", func(r row) string { return r.groupID }),
		archive.NewColumn(domain+"TESTCD", "Test Short Name. See test_codes.csv.", func(r row) string { return r.code }),
		archive.NewColumn(domain+"TEST", "Test Name.", func(r row) string { return r.name }),
		archive.NewColumn(domain+"CAT", "Category.", func(r row) string { return r.category }),
		archive.NewColumn(domain+"ORRES", "Result in Original Units: what the participant chose or entered.", func(r row) string { return r.original }),
		archive.NewColumn(domain+"ORRESU", "Original Units.", func(r row) string { return r.originalUnit }),
		archive.NewColumn(domain+"STRESC", "Character Result in Standard Format.", func(r row) string { return r.standard }),
		archive.NewColumn(domain+"STRESN", "Numeric Result in Standard Units.", func(r row) *float64 { return r.number }),
		archive.NewColumn(domain+"STRESU", "Standard Units.", func(r row) string { return r.standardUnit }),
		archive.NewColumn(domain+"STAT", "Completion Status: NOT DONE, or empty.", row.getStatus),
		archive.NewColumn(domain+"REASND", "Reason Not Performed.", func(r row) string { return r.reasonNotDone }),
		archive.NewColumn("VISITNUM", "Visit Number: the cycle's number. Empty before the first cycle.", func(r row) *int { return r.CycleNumber }),
		archive.NewColumn("VISIT", "Visit Name.", row.getVisit),
		archive.NewColumn(domain+"DTC", "Date/Time of Finding, in ISO 8601 and the participant's local time.", row.getDateTime),
		archive.NewColumn(domain+"DY", "Study Day: 1 on the first cycle's start date. There is no day 0.", func(r row) *int { return r.studyDay }),
	)
}

func buildQualifierFile(d *dataset.Dataset, domain string, listFindings findingLister) archive.File {
	type row struct {
		dataset.Day
		qualifier
		sequence int
	}
	listRows := func(ctx context.Context, records *dataset.Records) (rows []row, err error) {
		findings, err := listFindings(ctx, records)
		for _, parent := range findings {
			for _, value := range parent.qualifiers {
				rows = append(rows, row{parent.Day, value, parent.sequence})
			}
		}
		return rows, err
	}
	return archive.NewCSV(getFileName("SUPP"+domain), "Supplemental qualifiers for "+domain+".", dataset.NewSource(d, listRows),
		newStudyColumn[row](d),
		newConstantColumn[row]("RDOMAIN", "Related Domain Abbreviation.", domain),
		newSubjectColumn[row](d),
		newConstantColumn[row]("IDVAR", "Identifying Variable.", domain+"SEQ"),
		archive.NewColumn("IDVARVAL", "Identifying Variable Value.", func(r row) string { return strconv.Itoa(r.sequence) }),
		archive.NewColumn("QNAM", "Qualifier Variable Name.", func(r row) string { return r.name }),
		archive.NewColumn("QLABEL", "Qualifier Variable Label.", func(r row) string { return r.label }),
		archive.NewColumn("QVAL", "Data Value.", func(r row) string { return r.value }),
		archive.NewColumn("QORIG", "Origin.", func(r row) string { return r.origin }),
	)
}

func buildCommentFile(d *dataset.Dataset) archive.File {
	type row struct {
		dataset.Annotation
		sequence int
	}
	listRows := func(ctx context.Context, records *dataset.Records) (rows []row, err error) {
		annotations, err := dataset.ListAnnotations(ctx, records)
		for index, annotation := range annotations {
			rows = append(rows, row{annotation, index + 1})
		}
		return rows, err
	}
	return archive.NewCSV(getFileName("CO"), "Comments: the notes that staff added to diary entries.", dataset.NewSource(d, listRows),
		newStudyColumn[row](d),
		newConstantColumn[row]("DOMAIN", "Domain Abbreviation.", "CO"),
		newConstantColumn[row]("RDOMAIN", "Related Domain Abbreviation.", "QS"),
		newSubjectColumn[row](d),
		archive.NewColumn("COSEQ", "Sequence Number, within the subject and this export.", func(r row) int { return r.sequence }),
		newConstantColumn[row]("IDVAR", "Identifying Variable.", "QSGRPID"),
		archive.NewColumn("IDVARVAL", "Identifying Variable Value: the entry's id.", func(r row) uuid.UUID { return r.Row.EntryID }),
		archive.NewColumn("COVAL", "Comment.", func(r row) string { return r.Row.Text }),
		archive.NewColumn("COEVAL", "Evaluator: clinician or coordinator.", func(r row) string { return r.Row.AuthorRole }),
		archive.NewColumn("CODTC", "Date/Time of Comment, in UTC.", func(r row) time.Time { return r.Row.CreatedAt }),
	)
}

func buildTestCodeFile(codes testCodes) archive.File {
	return archive.NewCSV("test_codes.csv", "The meaning of each QSTESTCD and VSTESTCD.", archive.NewSliceSource(codes.all),
		archive.NewColumn("TESTCD", "Test Short Name.", func(t test) string { return t.code }),
		archive.NewColumn("TEST", "Test Name.", func(t test) string { return t.name }),
		archive.NewColumn("CAT", "Category.", func(t test) string { return t.category }),
		archive.NewColumn("DESCRIPTION", "The question as first worded, or what the test measures.", func(t test) string { return t.description }),
	)
}
