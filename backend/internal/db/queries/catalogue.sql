-- name: GetCatalogueSymptoms :one
SELECT symptoms FROM catalogue WHERE site_id = @site_id AND version = @version;

-- name: GetLatestCatalogueVersion :one
SELECT version FROM catalogue WHERE site_id = @site_id ORDER BY version DESC LIMIT 1;

-- name: InsertCatalogue :exec
INSERT INTO catalogue (site_id, version, symptoms) VALUES (@site_id, @version, @symptoms);
