package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

type object = apitest.Object

// validRequest is a request that the server accepts. id replaces {id} in the operation's path.
type validRequest struct {
	id   uuid.UUID
	body object
}

// inputFixture has one record of each type. Admin is qualified, and has locked breaker in permit.
type inputFixture struct {
	*apitest.Server
	worker            api.User
	qualificationType api.QualificationType
	site              api.Location
	plan              api.FloorPlan
	panorama          api.Panorama
	pump              api.Equipment
	breaker           api.EnergyPoint
	voltage           api.TestPoint
	permit            api.Permit
}

func newInputFixture(t *testing.T) *inputFixture {
	t.Helper()
	f := &inputFixture{Server: apitest.NewServer(t)}
	f.worker = f.CreateUser(apitest.LockerProfile).User
	f.qualificationType = f.CreateQualificationType(api.EnergyTypeThermal)
	f.AddTraining(f.Admin, "2028-01-08", api.EnergyTypeElectrical)
	f.AddHealthCertificate(f.Admin, true, "2026-01-01", "2028-01-08")
	f.site = f.CreateSiteInZone("Riverside Mill", "Pacific/Auckland")
	f.plan = f.CreateFloorPlan(f.site)
	f.panorama = f.CreatePanorama(f.site)
	f.pump = f.CreateEquipment(f.site, "P-101")
	f.breaker = f.CreateEnergyPoint(f.pump, "Q-101", api.EnergyTypeElectrical)
	f.voltage = f.CreateTestPoint(f.breaker, "T-101")
	f.PublishTree(f.pump, f.voltage)
	f.permit = apitest.Decode[api.ActionResult](f.Admin.ApplyLock(f.Admin.CreateReleasedPermit(f.pump, f.Admin), f.breaker.ID)).Permit
	return f
}

func (f *inputFixture) createReadyPermit() api.Permit {
	permit := f.Admin.CreateReleasedPermit(f.pump, f.Admin)
	f.Admin.ApplyLock(permit, f.breaker.ID)
	return apitest.Decode[api.ActionResult](f.Admin.RecordTest(permit, f.voltage.ID, 0)).Permit
}

// listRequestBuilders has an entry for each operation with a JSON body. A builder creates the
// records that its request changes, so it can be called repeatedly.
func (f *inputFixture) listRequestBuilders() map[string]func() validRequest {
	return lo.Assign(f.listAccountBuilders(), f.listUserBuilders(), f.listCatalogueBuilders(), f.listPointBuilders(), f.listPermitBuilders())
}

func (f *inputFixture) listAccountBuilders() map[string]func() validRequest {
	buildRefreshRequest := func() validRequest {
		return validRequest{body: object{"refreshToken": f.SignIn(f.worker).RefreshToken}}
	}
	return map[string]func() validRequest{
		"createSession": func() validRequest {
			return validRequest{body: object{"email": f.CreateUser(apitest.LockerProfile).User.Email, "password": apitest.Password}}
		},
		"refreshSession":    buildRefreshRequest,
		"deleteSession":     buildRefreshRequest,
		"requestAccessCode": func() validRequest { return validRequest{body: object{"email": generateEmail()}} },
		"setPassword": func() validRequest {
			user := f.CreateUser(apitest.LockerProfile).User
			return validRequest{body: object{"email": user.Email, "code": f.CreateAccessCode(user), "password": apitest.NewPassword}}
		},
		"updateAccount": func() validRequest { return validRequest{body: object{"phone": "0123"}} },
		"changePassword": func() validRequest {
			// The previous request may have changed Admin's password.
			f.Admin = f.CreateUser(apitest.AdministratorProfile)
			return validRequest{body: object{"currentPassword": apitest.Password, "password": apitest.NewPassword}}
		},
	}
}

func (f *inputFixture) listUserBuilders() map[string]func() validRequest {
	buildProfile := func() object { return object{"name": uuid.NewString(), "permissions": []any{"view"}} }
	buildType := func() object {
		return object{"name": uuid.NewString(), "energyTypes": []any{"thermal"}, "validityDays": 365}
	}
	buildUser := func(fields object) object {
		return lo.Assign(object{"name": "Ana Silva", "email": generateEmail(), "phone": "0123", "profileId": f.worker.ProfileID}, fields)
	}
	return map[string]func() validRequest{
		"createProfile":           func() validRequest { return validRequest{body: buildProfile()} },
		"updateProfile":           func() validRequest { return validRequest{f.worker.ProfileID, buildProfile()} },
		"createUser":              func() validRequest { return validRequest{body: buildUser(object{"password": apitest.Password})} },
		"updateUser":              func() validRequest { return validRequest{f.worker.ID, buildUser(object{"active": true})} },
		"createQualificationType": func() validRequest { return validRequest{body: buildType()} },
		"updateQualificationType": func() validRequest { return validRequest{f.qualificationType.ID, buildType()} },
		"createTraining": func() validRequest {
			return validRequest{f.worker.ID, object{
				"qualificationTypeId": f.qualificationType.ID, "issuedAt": "2027-01-01", "expiresAt": "2028-01-01",
				"documentUrl": f.UploadImage(api.MediaKindDocument, 4, 4).URL,
			}}
		},
		"createHealthCertificate": func() validRequest {
			return validRequest{f.worker.ID, object{"fitForLockout": true, "validFrom": "2027-01-01", "validTo": "2028-01-01"}}
		},
		"createApiKey": func() validRequest {
			return validRequest{body: object{"name": uuid.NewString(), "scopes": []any{api.APIKeyScopePermitsRead}, "userId": f.worker.ID}}
		},
	}
}

func (f *inputFixture) listCatalogueBuilders() map[string]func() validRequest {
	plan := object{"name": "Basement", "imageUrl": f.plan.ImageURL}
	buildEquipment := func() object {
		return object{"locationId": f.site.ID, "code": uuid.NewString(), "name": "Fan", "description": "On the roof"}
	}
	buildTreeRequest := func() validRequest {
		lockStepID := uuid.New()
		return validRequest{f.pump.ID, object{
			"shutdownInstructions": "Stop it", "restoreInstructions": "Vent it", "revision": f.SaveTreeDraft(f.pump).Revision,
			"steps": []any{
				object{"id": uuid.New(), "parentStepId": lockStepID, "order": 1, "kind": "test", "pointId": f.voltage.ID, "instruction": "Wait"},
				object{"id": lockStepID, "order": 0, "kind": "lock", "pointId": f.breaker.ID},
			},
		}}
	}
	return map[string]func() validRequest{
		"createLocation": func() validRequest {
			return validRequest{body: object{"name": "Hill Works", "kind": "site", "timeZone": "UTC"}}
		},
		"updateLocation": func() validRequest {
			return buildUpdate(f.CreateSite("Hill Works").ID, object{"parentId": f.site.ID, "name": "Yard", "kind": "area"})
		},
		"createFloorPlan":        func() validRequest { return validRequest{body: lo.Assign(plan, object{"locationId": f.site.ID})} },
		"updateFloorPlan":        func() validRequest { return buildUpdate(f.CreateFloorPlan(f.site).ID, plan) },
		"confirmFloorPlanReview": func() validRequest { return buildUpdate(f.CreateFloorPlan(f.site).ID, nil) },
		"createPanorama": func() validRequest {
			return validRequest{body: object{"locationId": f.site.ID, "name": "Yard", "imageUrl": f.panorama.ImageURL}}
		},
		"renamePanorama":  func() validRequest { return buildUpdate(f.CreatePanorama(f.site).ID, object{"name": "Yard"}) },
		"createEquipment": func() validRequest { return validRequest{body: buildEquipment()} },
		"updateEquipment": func() validRequest {
			return buildUpdate(f.CreateEquipment(f.site, uuid.NewString()).ID, buildEquipment())
		},
		"saveTreeDraft": buildTreeRequest,
		"validateTree":  buildTreeRequest,
	}
}

func (f *inputFixture) listPointBuilders() map[string]func() validRequest {
	position := object{"planId": f.plan.ID, "planX": 0.5, "planY": 0.5}
	hotspot := object{"panoramaId": f.panorama.ID, "panoYaw": 90, "panoPitch": 10}
	photoURL := f.UploadImage(api.MediaKindPhoto, 4, 4).URL
	buildEnergyPoint := func() object {
		return lo.Assign(position, hotspot, object{
			"code": uuid.NewString(), "name": "Inlet", "energyType": "thermal", "energyMagnitude": "8 bar", "device": "Valve",
			"method": "Close it", "normalState": "Open", "isolatedState": "Closed", "photoUrl": photoURL,
		})
	}
	buildTestPoint := func() object {
		return object{
			"code": uuid.NewString(), "kind": "measurement", "method": "Measure", "expectedValue": 0, "unit": "V",
			"tolerance": 0.5, "instrument": "Voltage tester",
		}
	}
	return map[string]func() validRequest{
		"createEnergyPoint": func() validRequest {
			return validRequest{body: lo.Assign(buildEnergyPoint(), object{"equipmentId": f.pump.ID})}
		},
		"updateEnergyPoint": func() validRequest {
			return buildUpdate(f.CreateEnergyPoint(f.pump, uuid.NewString(), api.EnergyTypeThermal).ID, buildEnergyPoint())
		},
		"createTestPoint": func() validRequest {
			return validRequest{body: lo.Assign(buildTestPoint(), object{"energyPointId": f.breaker.ID})}
		},
		"updateTestPoint": func() validRequest {
			return buildUpdate(f.CreateTestPoint(f.breaker, uuid.NewString()).ID, buildTestPoint())
		},
		"setPlanPosition": func() validRequest { return validRequest{f.breaker.ID, position} },
		"setPointHotspot": func() validRequest { return validRequest{f.breaker.ID, hotspot} },
		"bindTag":         func() validRequest { return validRequest{f.breaker.ID, object{"tagUid": "04A1B2C3D4E5F6"}} },
	}
}

func (f *inputFixture) listPermitBuilders() map[string]func() validRequest {
	assignees := object{"assignedUserIds": []any{f.worker.ID}}
	draft := lo.Assign(apitest.BuildPermitInput(f.pump), assignees, object{"description": "Drive end"})
	return map[string]func() validRequest{
		"createPermit":   func() validRequest { return validRequest{body: draft} },
		"updatePermit":   func() validRequest { return buildUpdate(f.Admin.CreateDraftPermit(f.pump).ID, draft) },
		"reassignPermit": func() validRequest { return validRequest{f.permit.ID, assignees} },
		"extendPermit": func() validRequest {
			return validRequest{f.Admin.CreateReleasedPermit(f.pump, f.Admin).ID, object{"plannedEnd": apitest.StartTime.AddDate(0, 0, 1)}}
		},
		"startPermit": func() validRequest { return validRequest{f.createReadyPermit().ID, object{"isCrewContacted": true}} },
		"endWork": func() validRequest {
			permit := apitest.Decode[api.Permit](f.Admin.Post(apitest.BuildPermitPath(f.createReadyPermit(), "/start"), nil))
			return validRequest{permit.ID, object{"isAreaClear": true}}
		},
		"recordAction": func() validRequest {
			f.BindTag(f.breaker.ID, "04A1B2C3D4E5F6")
			return validRequest{f.permit.ID, object{
				"type": "test", "pointId": f.voltage.ID, "deviceTime": apitest.StartTime, "actionId": uuid.New(),
				"tagUid": "04A1B2C3D4E5F6", "measuredValue": 12, "lockNumber": "0417", "lockId": uuid.New(),
				"overrideReason": "Off site", "confirmationReason": "Tag is broken",
				"basePermitVersion": f.permit.Version, "expectedPermitState": "isolating", "isRecordedOffline": true,
			}}
		},
	}
}

// buildUpdate returns an update of a record that has not been edited yet.
func buildUpdate(id uuid.UUID, fields object) validRequest {
	return validRequest{id, lo.Assign(fields, object{"version": 1})}
}

func generateEmail() string {
	return uuid.NewString() + "@example.com"
}
