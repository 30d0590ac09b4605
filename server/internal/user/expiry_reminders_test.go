package user_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestExpiryRemindersGoOutThirtyAndSevenDaysBefore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCertifiedUser(server, "Ana Silva", "2027-02-08")

	var actual []string
	for range 34 {
		server.RunScheduledJobs()
		for range server.DeliverMail() {
			actual = append(actual, server.Clock.Now().Format(time.DateOnly))
		}
		server.Clock.Advance(24 * time.Hour)
	}

	require.Equal(t, []string{"2027-01-09", "2027-02-01"}, actual)
}

func TestExpiryReminderNamesTrainingToItsHolder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	training := server.AddTraining(worker, "2027-01-10", api.EnergyTypeElectrical)

	server.RunScheduledJobs()

	actual := server.DeliverOnlyMessage()
	require.Equal(t, worker.User.Email, actual.RecipientAddress)
	require.Equal(t, `Your training "`+training.QualificationTypeName+`" expires on 10 January 2027`, actual.Subject)
}

func TestNoExpiryReminderFor(t *testing.T) {
	t.Parallel()
	cases := map[string]func(*apitest.Server, *apitest.Client){
		"renewed training": func(server *apitest.Server, worker *apitest.Client) {
			server.AddTraining(worker, "2027-01-10", api.EnergyTypeElectrical)
			server.AddTraining(worker, "2028-01-10", api.EnergyTypeElectrical)
		},
		"expired training": func(server *apitest.Server, worker *apitest.Client) {
			server.AddTraining(worker, "2027-01-07", api.EnergyTypeElectrical)
		},
		"certificate with a successor": func(server *apitest.Server, worker *apitest.Client) {
			server.AddHealthCertificate(worker, true, "2026-01-11", "2027-01-10")
			server.AddHealthCertificate(worker, true, "2027-01-11", "2028-01-10")
		},
		"unfit certificate": func(server *apitest.Server, worker *apitest.Client) {
			server.AddHealthCertificate(worker, false, "2026-01-11", "2027-01-10")
		},
		"disabled user": func(server *apitest.Server, worker *apitest.Client) {
			server.AddTraining(worker, "2027-01-10", api.EnergyTypeElectrical)
			server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)
		},
	}
	for name, arrangeWorker := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			arrangeWorker(server, server.CreateUser(apitest.LockerProfile))

			server.RunScheduledJobs()

			require.Empty(t, server.DeliverMail())
		})
	}
}
