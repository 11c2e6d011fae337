-- The trail is read in time order. These replace the two indexes in id order, so a save still
-- maintains only two beside the primary key.
DROP INDEX audit_event_site_id_id_idx, audit_event_participant_id_id_idx;
CREATE INDEX ON audit_event (site_id, occurred_at, id);
CREATE INDEX ON audit_event (participant_id, occurred_at, id);

-- These omit the participants' daily writes, which are frequent enough to find without an index.
-- queries/audit.sql and internal/audit repeat the list.
CREATE INDEX ON audit_event (site_id, action, occurred_at, id)
    WHERE action NOT IN ('entry.save', 'mission.complete', 'reading.save', 'steps.save');
CREATE INDEX ON audit_event (actor_id, occurred_at, id)
    WHERE action NOT IN ('entry.save', 'mission.complete', 'reading.save', 'steps.save');
