package mail

import (
	"time"

	"hasp/server/internal/store"
)

// Content holds the values of a template as they were when the message was queued. Each Kind uses
// some of the fields. It is stored as JSON, so a later release must still read these field names.
type Content struct {
	ActorName     string        `json:"actorName,omitzero"`
	Permit        Permit        `json:"permit,omitzero"`
	Failure       Failure       `json:"failure,omitzero"`
	Override      Override      `json:"override,omitzero"`
	Qualification Qualification `json:"qualification,omitzero"`
}

// Permit describes the permit that a message is about.
type Permit struct {
	Number        string    `json:"number"`
	Title         string    `json:"title"`
	EquipmentCode string    `json:"equipmentCode"`
	EquipmentName string    `json:"equipmentName"`
	PlannedStart  time.Time `json:"plannedStart"`
	PlannedEnd    time.Time `json:"plannedEnd"`
	LockCount     int       `json:"lockCount"`
	// TimeZone is the IANA name of the site's zone, in which the message gives every time.
	TimeZone string `json:"timeZone"`
}

// DescribePermit returns the Permit of row, whose site is in timeZone.
func DescribePermit(row store.Permit, timeZone string) Permit {
	return Permit{
		Number:        row.Number,
		Title:         row.Title,
		EquipmentCode: row.EquipmentCode,
		EquipmentName: row.EquipmentName,
		PlannedStart:  row.PlannedStart,
		PlannedEnd:    row.PlannedEnd,
		LockCount:     row.LockCount,
		TimeZone:      timeZone,
	}
}

// Failure describes a failed zero-energy test.
type Failure struct {
	PointCode string `json:"pointCode"`
	// Reading is the measured value with its unit. It is empty for a pass_fail test.
	Reading string `json:"reading"`
	// SourcePermitNumber is set if the test was recorded under another permit.
	SourcePermitNumber string `json:"sourcePermitNumber"`
	IsWorkStopped      bool   `json:"isWorkStopped"`
}

// Override describes the removal of the recipient's lock by an administrator.
type Override struct {
	PointCode  string `json:"pointCode"`
	LockNumber string `json:"lockNumber"`
	Reason     string `json:"reason"`
}

// Qualification describes a training or health certificate that is about to expire.
type Qualification struct {
	// Name completes the phrase "Your ...".
	Name string `json:"name"`
	// ValidTo is the last valid date, at midnight UTC.
	ValidTo time.Time `json:"validTo"`
}
