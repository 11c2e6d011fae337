package demo

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	siteadmin "calendula/internal/site"
)

func (s *site) loadAbsences(ctx context.Context) error {
	for _, p := range s.patients {
		if p.profile.absenceReason == "" {
			continue
		}
		startDate := s.today.AddDate(0, 0, 1-p.profile.silentDayCount)
		handler := siteadmin.NewHandler(s.withTime(s.getInstant(startDate.AddDate(0, 0, -1), 14, 10)))
		_, err := handler.CreateAbsence(s.nurse.Authenticate(ctx), api.CreateAbsenceRequestObject{
			ParticipantID: p.ParticipantID,
			Body: &api.AbsenceWrite{
				StartDate: types.Date{Time: startDate}, EndDate: types.Date{Time: s.today.AddDate(0, 0, 1)}, Reason: p.profile.absenceReason,
			},
		})
		if err != nil {
			return fmt.Errorf("record absence of %s: %w", p.Code, err)
		}
	}
	return nil
}
