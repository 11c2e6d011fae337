-- name: NotifyRealtime :exec
SELECT pg_notify('realtime', @message::text);

-- name: NotifyCareTeams :exec
-- Notifies each payload's participant's care team and her site's coordinators. The room names match
-- those in internal/realtime.
SELECT pg_notify('realtime', jsonb_build_object(
    'event', @event_name::text,
    'payload', payload,
    'rooms', ARRAY(
        SELECT 'account:' || account_id FROM care_team_member WHERE participant_id = (payload ->> 'participantId')::uuid
        UNION ALL
        SELECT 'coordinators:' || site_id FROM participant WHERE id = (payload ->> 'participantId')::uuid
    )
)::text)
FROM jsonb_array_elements(@payloads::jsonb) AS payload;
