package user

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// site holds the time zone in which qualifications expire for work at that site.
type site struct {
	id   uuid.UUID
	zone *time.Location
}

func loadSites(ctx context.Context, queries *store.Queries) ([]site, error) {
	rows, err := queries.ListSiteTimeZones(ctx)
	if err != nil {
		return nil, fmt.Errorf("list sites: %w", err)
	}
	sites := make([]site, len(rows))
	for index, row := range rows {
		zone, err := time.LoadLocation(row.TimeZone)
		if err != nil {
			return nil, fmt.Errorf("load time zone of site %s: %w", row.ID, err)
		}
		sites[index] = site{id: row.ID, zone: zone}
	}
	return sites, nil
}

// loadLatestDate returns the latest current date among the sites, or in UTC if there is no site.
func loadLatestDate(ctx context.Context, queries *store.Queries, now time.Time) (time.Time, error) {
	sites, err := loadSites(ctx, queries)
	if err != nil {
		return time.Time{}, err
	}
	if len(sites) == 0 {
		return isolation.GetLocalDate(now, time.UTC), nil
	}
	dates := make([]time.Time, len(sites))
	for index, site := range sites {
		dates[index] = isolation.GetLocalDate(now, site.zone)
	}
	return slices.MaxFunc(dates, time.Time.Compare), nil
}
