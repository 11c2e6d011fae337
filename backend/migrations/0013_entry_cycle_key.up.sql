-- No index leads with entry.cycle_id, so deleting a cycle read every entry. With participant_id in the
-- key it reads one diary, through the index on (participant_id, date), and saves maintain no further index.
ALTER TABLE cycle ADD UNIQUE (id, participant_id);
ALTER TABLE entry
    DROP CONSTRAINT entry_cycle_id_fkey,
    ADD FOREIGN KEY (cycle_id, participant_id) REFERENCES cycle (id, participant_id) ON DELETE SET NULL (cycle_id);
