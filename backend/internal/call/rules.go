package call

import (
	"time"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
)

const (
	ringTimeout  = 45 * time.Second
	roomLifetime = 2 * time.Hour
)

func isRinging(call db.CallDetail) bool { return call.Status == string(api.CallStatusRinging) }

func isOpen(call db.CallDetail) bool {
	return isRinging(call) || call.Status == string(api.CallStatusActive)
}

func getRoomExpiry(call db.CallDetail) time.Time { return call.CreatedAt.Add(roomLifetime) }

// getDeadline returns when an open call finishes by itself.
func getDeadline(call db.CallDetail) time.Time {
	if isRinging(call) {
		return call.CreatedAt.Add(ringTimeout)
	}
	return getRoomExpiry(call)
}

func isOverdue(call db.CallDetail, now time.Time) bool {
	return isOpen(call) && !now.Before(getDeadline(call))
}

// isCalledSide reports whether principal, who may see the call, is on the side that was rung.
func isCalledSide(call db.CallDetail, principal access.Principal) bool {
	return principal.IsStaff() == (call.Direction == string(api.CallDirectionToTeam))
}

// isParty reports whether principal is the call's patient, or the staff member who called or answered.
func isParty(call db.CallDetail, principal access.Principal) bool {
	return principal.AccountID == call.PatientAccountID || (call.StaffID != nil && *call.StaffID == principal.AccountID)
}

// canAnswer reports whether the call is ringing on principal's side.
func canAnswer(call db.CallDetail, principal access.Principal) bool {
	return isRinging(call) && isCalledSide(call, principal)
}

// getMissReason returns why an open call is missed if principal ends it now, or "" if it took place.
func getMissReason(call db.CallDetail, principal access.Principal, hasFailed bool) api.CallMissReason {
	switch {
	case hasFailed:
		return api.CallMissReasonFailed
	case canAnswer(call, principal):
		return api.CallMissReasonDeclined
	case isRinging(call):
		return api.CallMissReasonCancelled
	default:
		return ""
	}
}
