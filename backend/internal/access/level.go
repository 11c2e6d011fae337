package access

import (
	"net/http"

	"calendula/internal/api"
	"calendula/internal/problem"
)

// Level is an operation's x-access value. openapi.yaml describes each one.
type Level string

// The access levels.
const (
	LevelPublic      Level = "public"
	LevelAccount     Level = "account"
	LevelApplicant   Level = "applicant"
	LevelMember      Level = "member"
	LevelPatient     Level = "patient"
	LevelStaff       Level = "staff"
	LevelCoordinator Level = "coordinator"
)

// Authorize returns a 403 problem unless principal may call an operation of that level.
// An unknown level admits nobody.
func Authorize(principal Principal, level Level) error {
	if level == LevelAccount {
		return nil
	}
	if err := CheckAccountOpen(principal); err != nil {
		return err
	}
	isApplicant := principal.Role == api.RolePatient && principal.Status != api.ParticipantStatusActive
	switch {
	case level == LevelApplicant && isApplicant,
		level == LevelMember && !isApplicant,
		level == LevelPatient && principal.Status == api.ParticipantStatusActive,
		level == LevelStaff && principal.IsStaff(),
		level == LevelCoordinator && principal.Role == api.RoleCoordinator:
		return nil
	case isApplicant:
		return problem.New(http.StatusForbidden, "account_not_active", "the enrolment has not been approved")
	default:
		return problem.New(http.StatusForbidden, "forbidden", "this operation requires %s access", level)
	}
}

// CheckAccountOpen returns a 403 problem for a suspended, withdrawn or completed participant.
func CheckAccountOpen(principal Principal) error {
	switch principal.Status {
	case api.ParticipantStatusSuspended, api.ParticipantStatusWithdrawn, api.ParticipantStatusCompleted:
		return problem.New(http.StatusForbidden, "account_"+string(principal.Status), "the account is %s", principal.Status)
	default:
		return nil
	}
}
