-- A coordinator's inbox reads her own site's alerts from an index, however many the other sites have.
-- Only a rejected applicant can change site, and she has no alerts.
ALTER TABLE alert ADD COLUMN site_id uuid;
UPDATE alert SET site_id = participant.site_id FROM participant WHERE participant.id = alert.participant_id;
ALTER TABLE alert ALTER COLUMN site_id SET NOT NULL;

CREATE FUNCTION set_alert_site() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.site_id := (SELECT site_id FROM participant WHERE id = NEW.participant_id);
    RETURN NEW;
END;
$$;
CREATE TRIGGER set_site BEFORE INSERT ON alert FOR EACH ROW EXECUTE FUNCTION set_alert_site();

DROP INDEX alert_inbox_order, alert_acknowledged_at_id_idx;
-- 'emergency' sorts before 'urgent'.
CREATE INDEX alert_inbox_order ON alert (site_id, urgency, opened_at, id) WHERE status = 'open';
CREATE INDEX ON alert (site_id, acknowledged_at, id) WHERE status = 'acknowledged';

DROP FUNCTION notify_care_team;
