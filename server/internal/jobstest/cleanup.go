// Package jobstest removes what a server with a temporary database leaves in a shared Redis server.
package jobstest

import (
	"context"
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"

	"hasp/server/internal/store"
)

// DeleteMailQueue deletes the Redis keys of db's mail queue, and no others. asynq's own
// Inspector.DeleteQueue would leave the queue's counters, which never expire.
func DeleteMailQueue(ctx context.Context, db *store.DB, redisURL string) error {
	queueName, err := db.GetMailQueueName(ctx)
	if err != nil {
		return err
	}
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer client.Close()

	keys := client.Scan(ctx, 0, fmt.Sprintf("asynq:{%s}:*", queueName), 1000).Iterator()
	for keys.Next(ctx) {
		if err := client.Del(ctx, keys.Val()).Err(); err != nil {
			return err
		}
	}
	return errors.Join(keys.Err(), client.SRem(ctx, "asynq:queues", queueName).Err())
}
