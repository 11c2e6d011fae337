-- name: ListAllSiteIDs :many
SELECT id FROM site ORDER BY id;
