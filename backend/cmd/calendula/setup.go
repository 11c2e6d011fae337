package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"calendula/internal/api"
	"calendula/internal/guidance"
	"calendula/internal/service"
	"calendula/internal/site"
)

func newSetUpCommand() *cobra.Command {
	var trial api.SiteTrial
	var newSite site.NewSite
	cmd := &cobra.Command{
		Use:   "set-up",
		Short: "Migrate an empty database, then create the trial, a site, its coordinator and its starter content",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			if err := migrateDatabase(cmd.Context()); err != nil {
				return err
			}
			return createSite(cmd, newSite, func(ctx context.Context, tx service.Tx) (uuid.UUID, error) {
				if trials, err := tx.ListSiteTrials(ctx); err != nil || len(trials) > 0 {
					return uuid.Nil, errors.Join(err, errors.New("set-up needs a database with no trial; use add-site"))
				}
				return site.CreateTrial(ctx, tx, trial)
			})
		},
	}
	addRequiredFlag(cmd, &trial.RegistryID, "registry-id", "the trial's NCT number")
	addRequiredFlag(cmd, &trial.Title, "title", "the trial's title")
	cmd.Flags().StringVar((*string)(&trial.OverallStatus), "status", string(api.SiteTrialStatusRECRUITING), "the trial's ClinicalTrials.gov status")
	addSiteFlags(cmd, &newSite)
	return cmd
}

func newAddSiteCommand() *cobra.Command {
	var newSite site.NewSite
	cmd := &cobra.Command{
		Use:   "add-site",
		Short: "Add a site to the trial, with its coordinator and its starter content",
		Args:  cobra.NoArgs,
		RunE:  func(cmd *cobra.Command, _ []string) error { return createSite(cmd, newSite, findTrialID) },
	}
	addSiteFlags(cmd, &newSite)
	return cmd
}

func newLoadContentCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "load-content",
		Short: "Give every site the starter decks and videos that it does not have yet",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			ctx := cmd.Context()
			return withStorage(ctx, func(deps *service.Dependencies) error {
				siteIDs, err := deps.Queries.ListAllSiteIDs(ctx)
				if err != nil {
					return fmt.Errorf("list sites: %w", err)
				}
				for _, siteID := range siteIDs {
					if err := guidance.LoadStarterLibrary(ctx, deps, siteID); err != nil {
						return err
					}
				}
				cmd.Printf("Sites with the starter content: %d\n", len(siteIDs))
				return nil
			})
		},
	}
}

func addSiteFlags(cmd *cobra.Command, newSite *site.NewSite) {
	addRequiredFlag(cmd, &newSite.Name, "site-name", "the hospital's name")
	addRequiredFlag(cmd, &newSite.TimeZone, "time-zone", "the site's IANA time zone, such as Europe/London")
	addRequiredFlag(cmd, &newSite.CoordinatorName, "coordinator-name", "the first coordinator's name")
	addRequiredFlag(cmd, &newSite.CoordinatorEmail, "coordinator-email", "the address with which she signs in")
}

func addRequiredFlag(cmd *cobra.Command, value *string, name, usage string) {
	cmd.Flags().StringVar(value, name, "", usage)
	cobra.CheckErr(cmd.MarkFlagRequired(name))
}

func findTrialID(ctx context.Context, tx service.Tx) (uuid.UUID, error) {
	trials, err := tx.ListSiteTrials(ctx)
	if err != nil {
		return uuid.Nil, fmt.Errorf("list trials: %w", err)
	}
	if len(trials) == 0 {
		return uuid.Nil, errors.New("the database has no trial; run set-up first")
	}
	return trials[0].ID, nil
}

func createSite(cmd *cobra.Command, newSite site.NewSite, getTrialID func(context.Context, service.Tx) (uuid.UUID, error)) error {
	ctx := cmd.Context()
	return withStorage(ctx, func(deps *service.Dependencies) error {
		var siteID uuid.UUID
		err := deps.RunTx(ctx, func(tx service.Tx) (err error) {
			if newSite.TrialID, err = getTrialID(ctx, tx); err != nil {
				return err
			}
			siteID, err = site.CreateSite(ctx, tx, newSite)
			return err
		})
		if err != nil {
			return err
		}
		if err := guidance.LoadStarterLibrary(ctx, deps, siteID); err != nil {
			return fmt.Errorf("the site was created without its content; fix the cause and run load-content: %w", err)
		}
		cmd.Printf("Created %s. %s can now sign in at the server's /portal/.\n", newSite.Name, newSite.CoordinatorEmail)
		return nil
	})
}
