package devicesync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hasp/server/api"
)

// restoreChangeLog does to catalogue_changes what restoring a dump does: it recreates the table.
func (f *fixture) restoreChangeLog() {
	f.ExecuteSQL(`
		ALTER TABLE catalogue_changes RENAME TO dumped_changes;
		CREATE TABLE catalogue_changes AS TABLE dumped_changes;
		DROP TABLE dumped_changes`)
}

func TestUnreadableCursorStartsFullDownload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.phone.cursor = "not a cursor"

	changes := f.phone.fetchPage()

	assert.True(t, changes.IsReset)
	assert.Equal(t, []api.Equipment{f.pump}, changes.Equipment)
}

func TestRestoredDatabaseStartsFullDownload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.phone.fetchPage()
	f.restoreChangeLog()

	actual := f.phone.fetchPage()

	expected.IsReset, expected.Cursor = true, actual.Cursor
	assert.Equal(t, expected, actual)
}

func TestOnlyFirstPageReportsReset(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertEquipment(2000)
	f.phone.fetchPage()
	f.restoreChangeLog()

	first, last := f.phone.fetchPage(), f.phone.fetchPage()

	assert.True(t, first.IsReset)
	assert.False(t, last.IsReset)
}
