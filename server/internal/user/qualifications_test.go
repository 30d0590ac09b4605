package user_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func postTraining(server *apitest.Server, body apitest.Object) *apitest.Response {
	return server.Admin.Post("/users/"+server.Admin.User.ID.String()+"/trainings", body)
}

func postHealthCertificate(server *apitest.Server, userID uuid.UUID, validFrom, validTo string) *apitest.Response {
	return server.Admin.Post("/users/"+userID.String()+"/health-certificates", apitest.Object{
		"fitForLockout": true, "validFrom": validFrom, "validTo": validTo,
	})
}

func getDetail(client *apitest.Client) api.UserDetail {
	return apitest.Decode[api.UserDetail](client.Get("/account/detail"))
}

func TestQualificationTypeNeedsEnergyType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Admin.Post("/qualification-types", apitest.Object{"name": "Basic", "energyTypes": []string{}, "validityDays": 365})

	require.Equal(t, map[string]string{"energyTypes": "Choose at least one energy type."}, response.RequireFieldErrors())
}

func TestQualificationTypeRefusesDuplicateName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	existing := server.CreateQualificationType(api.EnergyTypeThermal)

	server.Admin.Post("/qualification-types", existing).RequireError(http.StatusConflict, "duplicate_name")
}

func TestUpdateQualificationTypeAppliesToExistingTrainings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	training := server.AddTraining(server.Admin, "2027-06-01", api.EnergyTypeElectrical)

	server.Admin.Put("/qualification-types/"+training.QualificationTypeID.String(), apitest.Object{
		"name": "Steam", "energyTypes": []string{"thermal"}, "validityDays": 30,
	}).RequireStatus(http.StatusOK)

	require.Equal(t, []api.EnergyType{"thermal"}, getDetail(server.Admin).TestableEnergyTypes)
}

func TestDeleteQualificationTypeRemovesUnusedType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	kept := server.CreateQualificationType(api.EnergyTypeElectrical)
	deleted := server.CreateQualificationType(api.EnergyTypeThermal)

	server.Admin.Delete("/qualification-types/" + deleted.ID.String()).RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[api.QualificationTypeList](server.Admin.Get("/qualification-types")).Items
	require.Equal(t, []api.QualificationType{kept}, actual)
}

func TestDeleteQualificationTypeRefusesTypeInUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	training := server.AddTraining(server.Admin, "2027-06-01", api.EnergyTypeElectrical)

	server.Admin.Delete("/qualification-types/"+training.QualificationTypeID.String()).RequireError(http.StatusConflict, "record_in_use")
}

func TestTrainingExpiryDefaultsToValidityDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	annual := server.CreateQualificationType(api.EnergyTypeElectrical)

	actual := apitest.Decode[api.Training](postTraining(server, apitest.Object{"qualificationTypeId": annual.ID, "issuedAt": "2026-03-01"}))

	require.Equal(t, "2027-03-01", actual.ExpiresAt.String())
}

func TestTrainingCannotExpireBeforeIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	annual := server.CreateQualificationType(api.EnergyTypeElectrical)

	response := postTraining(server, apitest.Object{"qualificationTypeId": annual.ID, "issuedAt": "2026-03-01", "expiresAt": "2026-02-28"})

	require.Equal(t, map[string]string{"expiresAt": "The end date cannot be before the start date."}, response.RequireFieldErrors())
}

func TestTrainingRefusesUnknownQualificationType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := postTraining(server, apitest.Object{"qualificationTypeId": uuid.New(), "issuedAt": "2026-03-01"})

	require.Contains(t, response.RequireFieldErrors(), "qualificationTypeId")
}

func TestDeleteTrainingRemovesEligibility(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateQualifiedWorker()

	server.Admin.Delete("/trainings/" + getDetail(worker).Trainings[0].ID.String()).RequireStatus(http.StatusNoContent)

	require.Empty(t, getDetail(worker).TestableEnergyTypes)
}

func TestHealthCertificateRefusesYear9999(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := postHealthCertificate(server, server.Admin.User.ID, "2026-01-01", "9999-12-31")

	require.Equal(t, map[string]string{"validTo": "The end date is too far in the future."}, response.RequireFieldErrors())
}

func TestHealthCertificateRefusesUnknownUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	postHealthCertificate(server, uuid.New(), "2026-01-01", "2027-12-31").RequireError(http.StatusNotFound, "not_found")
}

func TestDeleteHealthCertificateRemovesLockEligibility(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateQualifiedWorker()

	server.Admin.Delete("/health-certificates/" + getDetail(worker).HealthCertificates[0].ID.String()).RequireStatus(http.StatusNoContent)

	require.Empty(t, getDetail(worker).LockableEnergyTypes)
}
