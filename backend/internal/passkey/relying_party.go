package passkey

import (
	"context"
	"encoding/base64"
	"net/url"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"calendula/internal/api"
	"calendula/internal/config"
)

// newRelyingParty accepts the trusted origins on PUBLIC_URL's host, which covers the portal and
// iOS, and one origin for each Android signing certificate.
func newRelyingParty(cfg config.Config) (*webauthn.WebAuthn, error) {
	rpConfig := &webauthn.Config{
		RPID:          cfg.PublicURL.Hostname(),
		RPDisplayName: "Calendula",
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			RequireResidentKey: protocol.ResidentKeyRequired(),
			UserVerification:   protocol.VerificationRequired,
		},
	}
	for _, origin := range cfg.ListTrustedOrigins() {
		if parsed, err := url.Parse(origin); err == nil && parsed.Hostname() == rpConfig.RPID {
			rpConfig.RPOrigins = append(rpConfig.RPOrigins, origin)
		}
	}
	for _, fingerprint := range cfg.Passkey.AndroidFingerprints {
		origin := "android:apk-key-hash:" + base64.RawURLEncoding.EncodeToString(fingerprint[:])
		rpConfig.RPOpaqueOrigins = append(rpConfig.RPOpaqueOrigins, origin)
	}
	return webauthn.New(rpConfig)
}

// GetAppleAppSiteAssociation lists the iOS apps that may use this host's passkeys.
func (h *Handler) GetAppleAppSiteAssociation(context.Context, api.GetAppleAppSiteAssociationRequestObject) (api.GetAppleAppSiteAssociationResponseObject, error) {
	var association api.GetAppleAppSiteAssociation200JSONResponse
	association.Webcredentials.Apps = append([]string{}, h.deps.Config.Passkey.IOSAppIDs...)
	return association, nil
}

// GetAndroidAssetLinks lists the Android app that may use this host's passkeys.
func (h *Handler) GetAndroidAssetLinks(context.Context, api.GetAndroidAssetLinksRequestObject) (api.GetAndroidAssetLinksResponseObject, error) {
	cfg := h.deps.Config.Passkey
	if cfg.AndroidPackage == "" {
		return api.GetAndroidAssetLinks200JSONResponse{}, nil
	}
	target := api.AndroidAppTarget{Namespace: "android_app", PackageName: cfg.AndroidPackage}
	for _, fingerprint := range cfg.AndroidFingerprints {
		target.Sha256CertFingerprints = append(target.Sha256CertFingerprints, fingerprint.String())
	}
	relations := []string{"delegate_permission/common.get_login_creds", "delegate_permission/common.handle_all_urls"}
	return api.GetAndroidAssetLinks200JSONResponse{{Relation: relations, Target: target}}, nil
}
