package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/internal/config"
)

func TestParseNamesInvalidIntegrationSetting(t *testing.T) {
	t.Parallel()
	cases := map[string]map[string]string{
		"DAILY_API_URL must be":                  {"DAILY_API_KEY": "key"},
		"PASSKEY_ANDROID_FINGERPRINTS must list": {"PASSKEY_ANDROID_PACKAGE": "org.calendula.app", "PASSKEY_ANDROID_FINGERPRINTS": "AB:CD"},
		"must be set together":                   {"PASSKEY_ANDROID_PACKAGE": "org.calendula.app"},
	}
	for expected, overrides := range cases {
		variables := map[string]string{
			"DATABASE_URL": "postgres://localhost/calendula", "PUBLIC_URL": "http://localhost",
			"SESSION_SECRET": "test-secret-test-secret-test-secret", "SMTP_HOST": "localhost", "SMTP_FROM": "calendula@example.org",
		}
		maps.Copy(variables, overrides)

		_, err := config.Parse(variables)

		assert.ErrorContains(t, err, expected)
	}
}
