package devicesync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
)

func TestAccountIsSentAfterQualificationChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.phone.fetchPage()
	f.AddHealthCertificate(f.worker, false, "2027-01-07", "2027-06-30")

	account := f.phone.fetchPage().Account

	require.NotNil(t, account)
	assert.Equal(t, api.ErrorCodeHealthCertificateUnfit, account.Eligibility[0].Lock.Code)
}

func TestAccountIsSentWhenQualificationExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(time.Date(2028, time.January, 8, 23, 59, 59, 0, time.UTC))
	require.True(t, f.phone.fetchPage().Account.Eligibility[0].Lock.IsEligible)
	f.Clock.Advance(time.Second)

	account := f.phone.fetchPage().Account

	require.NotNil(t, account)
	assert.False(t, account.Eligibility[0].Lock.IsEligible)
}

func TestAccountIsSentForAnotherUsersCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.phone.fetchPage()
	f.phone.client = f.Admin

	account := f.phone.fetchPage().Account

	require.NotNil(t, account)
	assert.Equal(t, "Administrator", account.User.Name)
}
