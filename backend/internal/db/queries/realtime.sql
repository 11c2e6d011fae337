-- name: NotifyRealtime :exec
SELECT pg_notify('realtime', @message::text);

-- name: NotifyCareTeam :exec
SELECT notify_care_team(@event_name::text, @participant_id::uuid, @payload::jsonb);
