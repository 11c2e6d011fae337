package main

import (
	"github.com/spf13/cobra"

	"calendula/internal/roster"
)

func newCheckRosterCommand() *cobra.Command {
	var dateOrder string
	cmd := &cobra.Command{
		Use:   "check-roster FILE",
		Short: "Print CODE,YYYY-MM-DD for each row of a CSV or XLSX roster, or name each bad row",
		Args:  cobra.ExactArgs(1),
		RunE: func(cmd *cobra.Command, args []string) error {
			return roster.CheckFile(cmd.OutOrStdout(), args[0], dateOrder)
		},
	}
	cmd.Flags().StringVar(&dateOrder, "date-order", "", "day_first or month_first, for a file whose dates do not show their order")
	return cmd
}
