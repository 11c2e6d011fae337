package call

import "calendula/internal/service"

// RegisterJobs adds this package's workers.
func RegisterJobs(_ *service.JobRegistry, _ *service.Dependencies) {}
