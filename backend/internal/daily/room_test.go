package daily_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fakedaily"
	"calendula/internal/config"
	"calendula/internal/daily"
)

func startClient(t *testing.T, apiKey string) *daily.Client {
	t.Parallel()
	fake := fakedaily.Start()
	t.Cleanup(fake.Close)
	apiURL, err := url.Parse(fake.URL)
	require.NoError(t, err)
	return daily.NewClient(config.Daily{APIKey: apiKey, APIURL: *apiURL})
}

func TestCloseRoomAcceptsMissingRoom(t *testing.T) {
	client := startClient(t, fakedaily.APIKey)

	assert.NoError(t, client.CloseRoom(t.Context(), "expired-room", []uuid.UUID{uuid.New()}))
}

func TestWrongKeyReturnsDailysErrorType(t *testing.T) {
	client := startClient(t, "wrong-key")

	_, err := client.CreateRoom(t.Context(), time.Now().Add(time.Hour))

	assert.EqualError(t, err, `daily POST rooms: status 401, error "authentication-error"`)
}
