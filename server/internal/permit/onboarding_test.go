package permit_test

import (
	"net/http"
	"testing"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestInvitedWorkerLocksOnlyAfterTrainingAndCertificate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	invited := f.InviteUser()
	session := apitest.Decode[api.Session](f.SetPassword(invited.Email, f.FindAccessCode(f.DeliverOnlyMessage().Body)))
	worker := f.NewTokenClient(session.AccessToken)
	worker.User = session.User
	permit := f.createIsolatingPermit(worker)

	worker.ApplyLock(permit, f.breaker.ID).RequireError(http.StatusUnprocessableEntity, "training_missing")

	f.AddTraining(worker, "2028-01-08", api.EnergyTypeElectrical)
	worker.ApplyLock(permit, f.breaker.ID).RequireError(http.StatusUnprocessableEntity, "health_certificate_missing")

	f.AddHealthCertificate(worker, true, "2027-01-08", "2028-01-08")
	requireOK(worker.ApplyLock(permit, f.breaker.ID))
}
