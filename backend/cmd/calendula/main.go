// Command calendula is the production server and its administration subcommands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
	_ "gocloud.dev/blob/s3blob" // Registers s3:// for BLOB_URL.
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "calendula",
		Short:             "The Calendula server. Settings come from environment variables.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newServeCommand(), newMigrateCommand(), newSetUpCommand(), newAddSiteCommand(), newLoadContentCommand(), newCheckRosterCommand(),
	)
	return root
}
