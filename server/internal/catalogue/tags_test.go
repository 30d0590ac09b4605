package catalogue_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
	"hasp/server/internal/store"
)

const tagUID = "04A1B2C3D4E5F6"

func (f *fixture) putTag(pointID uuid.UUID, uid string) *apitest.Response {
	return f.Admin.Put(getPointPath(pointID)+"/tag", apitest.Object{"tagUid": uid})
}

func TestBindTagMarksPointAsTagged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.BindTag(f.breaker.ID, tagUID)

	expected := f.breaker
	expected.TagUID, expected.TagInstalledAt, expected.Version = new(tagUID), new(apitest.StartTime), 2
	assert.Equal(t, api.PointRecord{EnergyPoint: &expected}, f.getPoint(f.breaker.ID))
}

func TestBindTagNormalisesUID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	record := f.BindTag(f.voltage.ID, " 04:a1-b2 c3:d4:e5:f6")

	assert.Equal(t, new("04A1B2C3D4E5F6"), record.TestPoint.TagUID)
}

func TestBindTagRefusesIncompleteUID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, uid := range []string{"04A1B2C3D", "04:A1:B2", "::::::::"} {
		assert.Contains(t, f.putTag(f.breaker.ID, uid).RequireFieldErrors(), "tagUid", uid)
	}
}

func TestBindTagIsIdempotent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.BindTag(f.breaker.ID, tagUID)
	f.Clock.Advance(time.Minute)

	assert.Equal(t, expected, f.BindTag(f.breaker.ID, tagUID))
}

func TestBindTagNamesPointThatHasTheTag(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.BindTag(f.breaker.ID, tagUID)

	body := f.putTag(f.voltage.ID, tagUID).RequireError(http.StatusConflict, "tag_already_bound")

	assert.Equal(t, "This tag belongs to Q-101 on P-101. Use another tag, or retire it there first.", body.Reason)
}

func TestConcurrentBindingsOfOneUIDSucceedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for iteration := range 20 {
		uid := fmt.Sprintf("04A1B2C3D4E5%02X", iteration)
		statuses := make([]int, 2)
		var group sync.WaitGroup
		for index, pointID := range []uuid.UUID{f.breaker.ID, f.voltage.ID} {
			group.Go(func() { statuses[index] = f.putTag(pointID, uid).Status })
		}
		group.Wait()

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	}
}

func TestDatabaseRefusesOneUIDOnBothPointTypes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.BindTag(f.breaker.ID, tagUID)

	_, err := f.Pool.Exec(t.Context(), "UPDATE test_points SET tag_uid = $1, tag_installed_at = now()", tagUID)

	assert.True(t, store.IsConstraintViolation(err, "points_tag_uid_key"), "error: %v", err)
}

func TestReplacingTagFreesPreviousUID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.BindTag(f.breaker.ID, tagUID)

	f.BindTag(f.breaker.ID, "04FFFFFFFFFFFF")

	f.putTag(f.voltage.ID, tagUID).RequireStatus(http.StatusOK)
}

func TestUnbindTagClearsTag(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.BindTag(f.voltage.ID, tagUID)

	record := apitest.Decode[api.PointRecord](f.Admin.Delete(getPointPath(f.voltage.ID) + "/tag"))

	expected := f.voltage
	expected.Version = 3
	assert.Equal(t, &expected, record.TestPoint)
}

func TestBindTagRefusesArchivedPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Admin.Post(getPointPath(f.breaker.ID)+"/archive", nil).RequireStatus(http.StatusOK)

	body := f.putTag(f.breaker.ID, tagUID).RequireError(http.StatusConflict, "archived")

	assert.Equal(t, "Q-101 is archived. Restore it first.", body.Reason)
}
