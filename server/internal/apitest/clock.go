package apitest

import (
	"sync"
	"time"
)

// StartTime is the initial time of every Server's Clock.
var StartTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

// Clock changes only when a test sets or advances it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set changes the current time to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance adds duration to the current time.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
