package audit

import (
	"slices"

	"hasp/server/api"
)

// field describes one line of an entry. The property names are those of the API models.
type field struct {
	name       api.AuditField
	valueType  api.AuditValueType
	readValues valueReader
}

// newField returns a field that reads the property of the same name.
func newField(name api.AuditField, valueType api.AuditValueType) field {
	return field{name, valueType, readProperty(string(name))}
}

func newTextField(name api.AuditField) field {
	return newField(name, api.AuditValueTypeText)
}

var (
	nameField     = newTextField(api.AuditFieldName)
	codeField     = newTextField(api.AuditFieldCode)
	archivedField = newField(api.AuditFieldArchived, api.AuditValueTypeBoolean)
	locationField = field{api.AuditFieldLocation, api.AuditValueTypeText, readLabel("locationId")}
	imageField    = field{api.AuditFieldImage, api.AuditValueTypeImage, readProperty("imageUrl")}
	tagField      = field{api.AuditFieldTag, api.AuditValueTypeText, readProperty("tagUid")}
)

// fieldsByEntityType lists fields in display order. It omits ids, version counters and derived values.
var fieldsByEntityType = map[api.AuditEntityType][]field{
	api.AuditEntityTypeUser: {
		nameField,
		newTextField(api.AuditFieldEmail),
		newTextField(api.AuditFieldPhone),
		{api.AuditFieldProfile, api.AuditValueTypeText, readProperty("profileName")},
		newField(api.AuditFieldActive, api.AuditValueTypeBoolean),
	},
	api.AuditEntityTypeProfile: {
		nameField,
		newField(api.AuditFieldPermissions, api.AuditValueTypePermission),
	},
	api.AuditEntityTypeQualificationType: {
		nameField,
		newField(api.AuditFieldEnergyTypes, api.AuditValueTypeEnergyType),
		newTextField(api.AuditFieldValidityDays),
	},
	api.AuditEntityTypeTraining: {
		{api.AuditFieldQualificationType, api.AuditValueTypeText, readProperty("qualificationTypeName")},
		newField(api.AuditFieldIssuedAt, api.AuditValueTypeDate),
		newField(api.AuditFieldExpiresAt, api.AuditValueTypeDate),
		{api.AuditFieldDocument, api.AuditValueTypeImage, readProperty("documentUrl")},
	},
	api.AuditEntityTypeHealthCertificate: {
		newField(api.AuditFieldFitForLockout, api.AuditValueTypeBoolean),
		newField(api.AuditFieldValidFrom, api.AuditValueTypeDate),
		newField(api.AuditFieldValidTo, api.AuditValueTypeDate),
	},
	api.AuditEntityTypeAPIKey: {
		nameField,
		newField(api.AuditFieldScopes, api.AuditValueTypeAPIKeyScope),
		{api.AuditFieldUser, api.AuditValueTypeText, readProperty("userName")},
		newField(api.AuditFieldRevoked, api.AuditValueTypeBoolean),
	},
	api.AuditEntityTypeLocation: {
		nameField,
		{api.AuditFieldLocationKind, api.AuditValueTypeText, readProperty("kind")},
		{api.AuditFieldLocation, api.AuditValueTypeText, readLabel("parentId")},
		newTextField(api.AuditFieldTimeZone),
	},
	api.AuditEntityTypeEquipment: {
		codeField,
		nameField,
		newTextField(api.AuditFieldDescription),
		locationField,
		archivedField,
	},
	api.AuditEntityTypeEnergyPoint: {
		codeField,
		nameField,
		{api.AuditFieldEquipment, api.AuditValueTypeText, readLabel("equipmentId")},
		newField(api.AuditFieldEnergyType, api.AuditValueTypeEnergyType),
		newTextField(api.AuditFieldEnergyMagnitude),
		newTextField(api.AuditFieldDevice),
		newTextField(api.AuditFieldMethod),
		newTextField(api.AuditFieldNormalState),
		newTextField(api.AuditFieldIsolatedState),
		{api.AuditFieldPhoto, api.AuditValueTypeImage, readProperty("photoUrl")},
		{api.AuditFieldFloorPlan, api.AuditValueTypeText, readLabel("planId")},
		{api.AuditFieldPlanPosition, api.AuditValueTypeText, readPosition("planX", "planY", 100, "%.1f%% across, %.1f%% down")},
		{api.AuditFieldPanorama, api.AuditValueTypeText, readLabel("panoramaId")},
		{api.AuditFieldPanoramaPosition, api.AuditValueTypeText, readPosition("panoYaw", "panoPitch", 1, "Yaw %.1f°, pitch %.1f°")},
		tagField,
		archivedField,
	},
	api.AuditEntityTypeTestPoint: {
		codeField,
		{api.AuditFieldEnergyPoint, api.AuditValueTypeText, readLabel("energyPointId")},
		{api.AuditFieldTestKind, api.AuditValueTypeTestKind, readProperty("kind")},
		newTextField(api.AuditFieldMethod),
		newTextField(api.AuditFieldExpectedValue),
		newTextField(api.AuditFieldTolerance),
		newTextField(api.AuditFieldUnit),
		newTextField(api.AuditFieldInstrument),
		tagField,
		archivedField,
	},
	api.AuditEntityTypeTree: {
		{api.AuditFieldTreeVersion, api.AuditValueTypeText, readProperty("version")},
		{api.AuditFieldTreeStatus, api.AuditValueTypeTreeStatus, readProperty("status")},
		{api.AuditFieldSteps, api.AuditValueTypeText, readSteps},
		newTextField(api.AuditFieldShutdownInstructions),
		newTextField(api.AuditFieldRestoreInstructions),
	},
	api.AuditEntityTypeFloorPlan: {
		nameField,
		locationField,
		imageField,
		newField(api.AuditFieldIsReviewRequired, api.AuditValueTypeBoolean),
	},
	api.AuditEntityTypePanorama: {nameField, locationField, imageField},
}

// updateOnlyFields have the same value in every new record, so only an update lists them.
var updateOnlyFields = []api.AuditField{
	api.AuditFieldActive, api.AuditFieldArchived, api.AuditFieldRevoked, api.AuditFieldIsReviewRequired,
}

// listChanges returns the fields whose values differ between oldRecord and newRecord.
func listChanges(entityType api.AuditEntityType, oldRecord, newRecord record) []api.AuditChange {
	isUpdate := oldRecord.properties != nil && newRecord.properties != nil
	changes := []api.AuditChange{}
	for _, field := range fieldsByEntityType[entityType] {
		if !isUpdate && slices.Contains(updateOnlyFields, field.name) {
			continue
		}
		oldValues, newValues := field.readValues(oldRecord), field.readValues(newRecord)
		if !slices.Equal(oldValues, newValues) {
			changes = append(changes, api.AuditChange{Field: field.name, ValueType: field.valueType, OldValues: oldValues, NewValues: newValues})
		}
	}
	return changes
}
