package guidance

import (
	"context"
	"fmt"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// earliestZoneName is the zone in which each date begins first.
const earliestZoneName = "Pacific/Kiritimati"

// ApproveGuidance records an approval of every named version, or of none if one is not the latest.
func (h *Handler) ApproveGuidance(ctx context.Context, request api.ApproveGuidanceRequestObject) (api.ApproveGuidanceResponseObject, error) {
	approval := &request.Body.Approval
	if approval.ApproverName = freetext.Clean(approval.ApproverName); approval.ApproverName == "" {
		return nil, problem.Blank("approval.approverName")
	}
	if approval.ApprovedOn.After(localtime.GetDateInZone(h.deps.Now(), earliestZoneName)) {
		return nil, problem.Invalid("approval.approvedOn", "future_date", "approvedOn %s is in the future", approval.ApprovedOn)
	}
	return api.ApproveGuidance204Response{}, h.runChange(ctx, func(tx service.Tx) error {
		for _, item := range request.Body.Items {
			storedCount, err := tx.UpsertGuidanceApproval(ctx, db.UpsertGuidanceApprovalParams{
				SiteID: access.GetPrincipal(ctx).SiteID, GuidanceID: item.ID, Version: item.Version,
				ApproverName: approval.ApproverName, ApprovedOn: approval.ApprovedOn.Time,
			})
			if err != nil {
				return fmt.Errorf("store approval of guidance %s: %w", item.ID, err)
			}
			if storedCount == 0 {
				return problem.Conflict("version_conflict", "version %d is not the latest version of guidance %s", item.Version, item.ID)
			}
		}
		return audit.Record(ctx, tx, audit.Event{Action: "guidance.approve", After: request.Body})
	})
}
