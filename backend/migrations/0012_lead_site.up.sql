-- The lead site is the first of its trial. Only its coordinators edit the trial, which all sites share.
ALTER TABLE site ADD COLUMN is_lead boolean NOT NULL DEFAULT false;
CREATE UNIQUE INDEX one_lead_site_per_trial ON site (trial_id) WHERE is_lead;

UPDATE site SET is_lead = true
WHERE id IN (
    SELECT DISTINCT ON (site.trial_id) site.id
    FROM site LEFT JOIN audit_event creation ON creation.site_id = site.id AND creation.action = 'site.create'
    ORDER BY site.trial_id, creation.id, site.id
);
