package jobs_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
	"hasp/server/internal/jobs"
	"hasp/server/internal/mail"
)

const assignmentSubject = "You are assigned to WP-2027-0001: Replace the seal"

type mailerFunc func(mail.Message) error

func (send mailerFunc) SendMessage(_ context.Context, message mail.Message) error {
	return send(message)
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, apitest.EventTimeout, 20*time.Millisecond)
}

func waitForStatus(t *testing.T, server *apitest.Server, expectedStatus string) {
	t.Helper()
	waitUntil(t, func() bool {
		var hasStatus bool
		err := server.Pool.QueryRow(t.Context(), "SELECT bool_and(status = $1) FROM outgoing_mail", expectedStatus).Scan(&hasStatus)
		return err == nil && hasStatus
	})
}

// releaseAndLock queues one assignment mail, and requires that a lock succeeds.
func releaseAndLock(server *apitest.Server) {
	worker := server.CreateQualifiedWorker()
	conveyor := server.CreateEquipment(server.CreateSite("Quarry"), "C-1")
	isolator := server.CreateEnergyPoint(conveyor, "Q-1", api.EnergyTypeElectrical)
	server.PublishTree(conveyor, server.CreateTestPoint(isolator, "T-1"))
	worker.ApplyLock(server.Admin.CreateReleasedPermit(conveyor, worker), isolator.ID).RequireStatus(http.StatusOK)
}

func startUnavailableRelay(t *testing.T) *apitest.SMTPServer {
	relay := apitest.StartSMTPServer(t)
	relay.RejectionCode.Store(421)
	return relay
}

func waitForRejection(t *testing.T, relay *apitest.SMTPServer) {
	t.Helper()
	waitUntil(t, func() bool { return relay.RejectionCount.Load() > 0 })
}

func TestMalformedRedisURLIsReportedWithoutItsPassword(t *testing.T) {
	t.Parallel()

	_, err := jobs.NewMailQueue(nil, time.Now, nil, "redis://:hunter2%@localhost")

	require.EqualError(t, err, "REDIS_URL is not a valid URL; percent-encode special characters in its password")
}

func TestInvitationGoesThroughRedisToSMTP(t *testing.T) {
	t.Parallel()
	server, relay := apitest.NewServer(t), apitest.StartSMTPServer(t)
	server.StartReplica(useSharedRedis(t, server), relay.NewMailer())

	invited := server.InviteUser()

	actual := relay.ReceiveMessage()
	require.Equal(t, `"Ana Silva" <ana@example.com>`, actual.Header.Get("To"))
	server.SetPassword(invited.Email, server.FindAccessCode(actual.Body)).RequireStatus(http.StatusOK)
}

func TestLocksWorkWithRedisDownAndMailFollows(t *testing.T) {
	t.Parallel()
	server, relay, redis := apitest.NewServer(t), apitest.StartSMTPServer(t), newPrivateRedis(t)
	server.StartReplica(redis.getURL(), relay.NewMailer())
	releaseAndLock(server)

	redis.startProcess()

	require.Equal(t, assignmentSubject, relay.ReceiveMessage().Header.Get("Subject"))
}

func TestLocksWorkWithSMTPDownAndMailFollows(t *testing.T) {
	t.Parallel()
	server, relay := apitest.NewServer(t), startUnavailableRelay(t)
	server.StartReplica(useSharedRedis(t, server), relay.NewMailer())
	releaseAndLock(server)
	waitForRejection(t, relay)

	relay.RejectionCode.Store(0)

	require.Equal(t, assignmentSubject, relay.ReceiveMessage().Header.Get("Subject"))
}

func TestMailSurvivesLossOfRedisData(t *testing.T) {
	t.Parallel()
	server, relay, redis := apitest.NewServer(t), startUnavailableRelay(t), newPrivateRedis(t)
	redis.startProcess()
	server.InviteUser()
	server.StartReplica(redis.getURL(), relay.NewMailer())
	waitForRejection(t, relay)

	redis.stopProcess()
	relay.RejectionCode.Store(0)
	server.Clock.Advance(5 * time.Minute)
	redis.startProcess()

	require.Equal(t, "Your invitation to Hasp", relay.ReceiveMessage().Header.Get("Subject"))
}

func TestPermanentRejectionIsNotRetried(t *testing.T) {
	t.Parallel()
	server, relay := apitest.NewServer(t), apitest.StartSMTPServer(t)
	relay.RejectionCode.Store(550)
	server.InviteUser()

	server.StartReplica(useSharedRedis(t, server), relay.NewMailer())

	waitForStatus(t, server, "failed")
	require.EqualValues(t, 1, relay.RejectionCount.Load())
}

func TestTaskHoldsOnlyOutboxID(t *testing.T) {
	t.Parallel()
	server, relay := apitest.NewServer(t), startUnavailableRelay(t)
	redisURL := useSharedRedis(t, server)
	server.InviteUser()
	var mailID uuid.UUID
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT id FROM outgoing_mail").Scan(&mailID))
	queueName, err := server.DB.GetMailQueueName(t.Context())
	require.NoError(t, err)

	server.StartReplica(redisURL, relay.NewMailer())
	waitForRejection(t, relay)

	task, err := asynq.NewInspectorFromRedisClient(connectRedis(t, redisURL)).GetTaskInfo(queueName, mailID.String())
	require.NoError(t, err)
	require.Equal(t, mailID.String(), string(task.Payload))
}

func TestReplicasSendEachMessageOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	redisURL := useSharedRedis(t, server)
	queueResets(server, 20)
	var sentCount atomic.Int32
	mailer := mailerFunc(func(mail.Message) error {
		sentCount.Add(1)
		return nil
	})

	server.StartReplica(redisURL, mailer)
	server.StartReplica(redisURL, mailer)

	waitForStatus(t, server, "sent")
	require.EqualValues(t, 20, sentCount.Load())
}

// A task taken by the other server would be discarded there, and its row would stay pending.
func TestServersWithDifferentDatabasesKeepTheirOwnTasks(t *testing.T) {
	t.Parallel()
	servers := []*apitest.Server{apitest.NewServer(t), apitest.NewServer(t)}
	for _, server := range servers {
		server.StartReplica(useSharedRedis(t, server), mailerFunc(func(mail.Message) error { return nil }))
	}

	for _, server := range servers {
		queueResets(server, 20)
	}

	for _, server := range servers {
		waitForStatus(t, server, "sent")
	}
}

func queueResets(server *apitest.Server, messageCount int) {
	for range messageCount {
		server.Admin.Post("/users/"+server.Admin.User.ID.String()+"/access-code/mail", nil).RequireStatus(http.StatusNoContent)
	}
}
