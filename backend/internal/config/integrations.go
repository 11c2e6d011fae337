package config

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"net/url"
	"strings"
)

// Integrations holds the settings of calls and passkeys. docs/calls-and-passkeys.md describes them.
type Integrations struct {
	Daily   Daily   `envPrefix:"DAILY_"`
	Passkey Passkey `envPrefix:"PASSKEY_"`
}

// Daily holds the call provider's settings. Calls are unavailable while APIKey is empty.
type Daily struct {
	APIKey string  `env:"API_KEY"`
	APIURL url.URL `env:"API_URL"`
	Region string  `env:"REGION"`
}

// Passkey names the phone apps that may use the passkeys of PUBLIC_URL's host.
type Passkey struct {
	IOSAppIDs           []string                 `env:"IOS_APP_IDS"`
	AndroidPackage      string                   `env:"ANDROID_PACKAGE"`
	AndroidFingerprints []CertificateFingerprint `env:"ANDROID_FINGERPRINTS"`
}

// CertificateFingerprint is the SHA-256 digest of an Android signing certificate.
type CertificateFingerprint [sha256.Size]byte

// UnmarshalText reads the colon-separated hexadecimal form that keytool prints.
func (f *CertificateFingerprint) UnmarshalText(text []byte) error {
	digest, err := hex.DecodeString(strings.ReplaceAll(strings.TrimSpace(string(text)), ":", ""))
	if err != nil || len(digest) != len(f) {
		return fmt.Errorf("PASSKEY_ANDROID_FINGERPRINTS must list SHA-256 fingerprints in hexadecimal, got %q", text)
	}
	copy(f[:], digest)
	return nil
}

// String returns the colon-separated hexadecimal form.
func (f CertificateFingerprint) String() string {
	return strings.ReplaceAll(fmt.Sprintf("% X", f[:]), " ", ":")
}

func (i Integrations) validate() error {
	var errs []error
	apiURL := i.Daily.APIURL
	if i.Daily.APIKey != "" && (apiURL.Host == "" || (apiURL.Scheme != "https" && apiURL.Scheme != "http")) {
		errs = append(errs, fmt.Errorf("DAILY_API_URL must be an http or https URL when DAILY_API_KEY is set, got %q", apiURL.String()))
	}
	if (i.Passkey.AndroidPackage == "") != (len(i.Passkey.AndroidFingerprints) == 0) {
		errs = append(errs, errors.New("PASSKEY_ANDROID_PACKAGE and PASSKEY_ANDROID_FINGERPRINTS must be set together"))
	}
	return errors.Join(errs...)
}
