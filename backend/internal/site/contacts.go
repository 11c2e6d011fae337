package site

import (
	"context"
	"fmt"

	"calendula/internal/api"
	"calendula/internal/auth"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// UpdateSiteContacts sets the numbers and hours that participants see.
func (h *Handler) UpdateSiteContacts(ctx context.Context, request api.UpdateSiteContactsRequestObject) (api.UpdateSiteContactsResponseObject, error) {
	return api.UpdateSiteContacts204Response{}, RunSiteTx(ctx, h.deps, func(tx service.Tx, site db.Site) error {
		contacts, err := normalizeContacts(*request.Body, site)
		if err != nil {
			return err
		}
		err = tx.UpdateSiteContacts(ctx, db.UpdateSiteContactsParams{
			ID: site.ID, StaffName: contacts.StaffName, StaffPhone: contacts.StaffPhone, StaffEmail: contacts.StaffEmail,
			UrgentPhone: contacts.UrgentPhone, EmergencyPhone: contacts.EmergencyPhone, CrisisPhone: contacts.CrisisPhone,
			StaffedHours: contacts.StaffedHours,
		})
		if err != nil {
			return fmt.Errorf("update site contacts: %w", err)
		}
		return recordSettingsChange(ctx, tx, site.ID, "site.update_contacts", auth.BuildSiteProfile(site).Contacts, contacts)
	})
}

// normalizeContacts refuses to clear a number that an approval needs: participants' phones show it.
func normalizeContacts(contacts api.SiteContacts, site db.Site) (_ api.SiteContacts, err error) {
	for _, phone := range []struct {
		field      string
		value      *string
		isRequired bool
	}{
		{"urgentPhone", &contacts.UrgentPhone, site.UrgentPhone != ""},
		{"emergencyPhone", &contacts.EmergencyPhone, site.EmergencyPhone != ""},
		{"staffPhone", &contacts.StaffPhone, site.StaffPhone != ""},
		{"crisisPhone", &contacts.CrisisPhone, false},
	} {
		if *phone.value, err = NormalizePhone(phone.field, *phone.value); err != nil {
			return contacts, err
		}
		if phone.isRequired && *phone.value == "" {
			return contacts, problem.Invalid(phone.field, "required_field", "%s cannot be cleared once it is set", phone.field)
		}
	}
	contacts.StaffName, contacts.StaffedHours = freetext.Clean(contacts.StaffName), freetext.Clean(contacts.StaffedHours)
	contacts.StaffEmail, err = normalizeOptionalAddress("staffEmail", contacts.StaffEmail)
	return contacts, err
}
