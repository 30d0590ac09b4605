package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"hasp/server/internal/mail"
	"hasp/server/internal/store"
)

const (
	deliveryTaskType    = "mail:deliver"
	deliveryConcurrency = 4
	deliveryTaskTimeout = 2 * time.Minute
	maxRetryDelay       = time.Minute
	// taskCheckInterval also bounds how long an idle worker delays shutdown.
	taskCheckInterval = 200 * time.Millisecond

	outboxPollInterval = time.Second
	outboxBatchSize    = 500
	// reenqueueInterval restores the task of a pending message if Redis has lost its data.
	reenqueueInterval = 5 * time.Minute
)

// MailQueue turns outbox rows into asynq tasks, and runs those tasks. A task holds only a row's id.
type MailQueue struct {
	db           *store.DB
	now          func() time.Time
	mail         *mail.Service
	redisOptions *redis.Options
}

// NewMailQueue returns a MailQueue on the Redis server at redisURL. It does not connect.
func NewMailQueue(db *store.DB, now func() time.Time, mailService *mail.Service, redisURL string) (*MailQueue, error) {
	redisOptions, err := redis.ParseURL(redisURL)
	if _, isSyntaxError := errors.AsType[*url.Error](err); isSyntaxError {
		// The text of a url.Error contains the URL with its password.
		return nil, errors.New("REDIS_URL is not a valid URL; percent-encode special characters in its password")
	}
	if err != nil {
		return nil, fmt.Errorf("REDIS_URL, which mail requires: %w", err)
	}
	return &MailQueue{db: db, now: now, mail: mailService, redisOptions: redisOptions}, nil
}

// Run delivers mail until ctx is cancelled. While Redis is unreachable, mail waits in the outbox.
func (q *MailQueue) Run(ctx context.Context) error {
	// A shutdown during this query must not be reported as a failure.
	queueName, err := q.db.GetMailQueueName(context.WithoutCancel(ctx))
	if err != nil {
		return fmt.Errorf("get mail queue name: %w", err)
	}
	redisClient := redis.NewClient(q.redisOptions)
	defer redisClient.Close()

	worker := asynq.NewServerFromRedisClient(redisClient, buildWorkerConfig(queueName))
	if err := worker.Start(asynq.HandlerFunc(q.handleTask)); err != nil {
		return fmt.Errorf("start mail worker: %w", err)
	}
	defer worker.Shutdown()

	q.pollOutbox(ctx, asynq.NewClientFromRedisClient(redisClient), queueName)
	return nil
}

func buildWorkerConfig(queueName string) asynq.Config {
	return asynq.Config{
		Queues:                   map[string]int{queueName: 1},
		Concurrency:              deliveryConcurrency,
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return min(time.Duration(retryCount*retryCount)*time.Second, maxRetryDelay)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, _ *asynq.Task, err error) {
			slog.WarnContext(ctx, "mail delivery failed and will be retried", "error", err)
		}),
		// asynq would log an outage several times a second. The health check does so every 15 seconds.
		LogLevel: asynq.FatalLevel,
		HealthCheckFunc: func(err error) {
			if err != nil {
				slog.Warn("mail cannot be sent; set REDIS_URL to a running Redis server", "error", err)
			}
		},
	}
}

func (q *MailQueue) handleTask(ctx context.Context, task *asynq.Task) error {
	id, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse task payload %q: %w", task.Payload(), asynq.SkipRetry)
	}
	return q.mail.DeliverMessage(ctx, id)
}

// pollOutbox logs only the first of consecutive failures.
func (q *MailQueue) pollOutbox(ctx context.Context, client *asynq.Client, queueName string) {
	isFailing := false
	for {
		err := q.enqueuePendingMail(ctx, client, queueName)
		if err != nil && !isFailing && ctx.Err() == nil {
			slog.WarnContext(ctx, "mail is waiting in the outbox", "error", err)
		}
		isFailing = err != nil

		select {
		case <-ctx.Done():
			return
		case <-time.After(outboxPollInterval):
		}
	}
}

// enqueuePendingMail may run in several processes at once, because a task's id is that of its row.
func (q *MailQueue) enqueuePendingMail(ctx context.Context, client *asynq.Client, queueName string) error {
	now := q.now()
	ids, err := q.db.ListMailToEnqueue(ctx, store.ListMailToEnqueueParams{EnqueuedBefore: now.Add(-reenqueueInterval), RowLimit: outboxBatchSize})
	if err != nil {
		return fmt.Errorf("list pending mail: %w", err)
	}
	for _, id := range ids {
		_, err := client.EnqueueContext(ctx, asynq.NewTask(deliveryTaskType, []byte(id.String())),
			asynq.Queue(queueName),
			asynq.TaskID(id.String()),
			asynq.Timeout(deliveryTaskTimeout),
			// DeliverMessage ends the retries, by the message's age.
			asynq.MaxRetry(math.MaxInt32),
		)
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue mail %s on the Redis server at REDIS_URL: %w", id, err)
		}
		if err := q.db.MarkMailEnqueued(ctx, store.MarkMailEnqueuedParams{ID: id, Now: now}); err != nil {
			return fmt.Errorf("mark mail %s as enqueued: %w", id, err)
		}
	}
	return nil
}
