-- name: GetPhoto :one
SELECT * FROM photo WHERE id = @id;

-- name: InsertPhoto :execrows
INSERT INTO photo (id, participant_id, blob_key, width, height, uploaded_at)
VALUES (@id, @participant_id, @blob_key, @width, @height, @uploaded_at)
ON CONFLICT (id) DO NOTHING;
