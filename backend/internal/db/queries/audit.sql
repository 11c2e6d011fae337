-- name: InsertAuditEvent :exec
INSERT INTO audit_event (occurred_at, site_id, actor_id, participant_id, action, resource_id, before, after, reason)
VALUES (
    @occurred_at,
    coalesce(sqlc.narg(site_id)::uuid, (SELECT participant.site_id FROM participant WHERE participant.id = sqlc.narg(participant_id))),
    @actor_id, sqlc.narg(participant_id), @action, @resource_id, @before, @after, @reason
);
