package server_test

// caller is a column of the access matrix. Every resource belongs to patient, or to her site.
type caller int

const (
	anonymous caller = iota
	pending
	suspended
	patient
	otherPatient
	clinician
	otherClinician // At the same site, on another care team.
	coordinator
	otherCoordinator // At another site.
	callerCount
)

var callerNames = [callerCount]string{
	"anonymous", "pending", "suspended", "patient", "otherPatient", "clinician", "otherClinician", "coordinator", "otherCoordinator",
}

func (c caller) String() string { return callerNames[c] }

// outsiders must learn nothing about patient.
var outsiders = []caller{anonymous, pending, suspended, otherPatient, otherClinician, otherCoordinator}

// outcome is allowed, or a problem's status and code.
type outcome string

const (
	allowed     outcome = "2xx"
	noSession   outcome = "401 unauthenticated"
	notActive   outcome = "403 account_not_active"
	isSuspended outcome = "403 account_suspended"
	forbidden   outcome = "403 forbidden"
	notFound    outcome = "404 not_found"
)

// policy is a row of the access matrix: the outcome for each caller, in the order of their constants.
type policy [callerCount]outcome

// The policies of operations that name no resource, and so act on the caller's own data or site.
var (
	everyone       = policy{allowed, allowed, allowed, allowed, allowed, allowed, allowed, allowed, allowed}
	anyAccount     = policy{noSession, allowed, allowed, allowed, allowed, allowed, allowed, allowed, allowed}
	anyApplicant   = policy{noSession, allowed, isSuspended, forbidden, forbidden, forbidden, forbidden, forbidden, forbidden}
	anyMember      = policy{noSession, notActive, isSuspended, allowed, allowed, allowed, allowed, allowed, allowed}
	anyPatient     = policy{noSession, notActive, isSuspended, allowed, allowed, forbidden, forbidden, forbidden, forbidden}
	anyStaff       = policy{noSession, notActive, isSuspended, forbidden, forbidden, allowed, allowed, allowed, allowed}
	anyCoordinator = policy{noSession, notActive, isSuspended, forbidden, forbidden, forbidden, forbidden, allowed, allowed}
)

// The policies of operations that name a resource of patient or of her site.
var (
	ownMembers        = policy{noSession, notActive, isSuspended, allowed, allowed, allowed, allowed, allowed, notFound}
	ownPatientOrStaff = policy{noSession, notActive, isSuspended, allowed, notFound, allowed, notFound, allowed, notFound}
	ownStaff          = policy{noSession, notActive, isSuspended, forbidden, forbidden, allowed, notFound, allowed, notFound}
	ownCoordinator    = policy{noSession, notActive, isSuspended, forbidden, forbidden, forbidden, forbidden, allowed, notFound}
)

// except returns p with expected as the outcome for callers.
func (p policy) except(expected outcome, callers ...caller) policy {
	for _, c := range callers {
		p[c] = expected
	}
	return p
}
