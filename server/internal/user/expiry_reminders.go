package user

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/isolation"
	"hasp/server/internal/mail"
)

// reminderDays lists, in ascending order, how many days before a qualification ends its holder is reminded.
var reminderDays = []int{7, expiryWarningDays}

// QueueExpiryReminders mails each active user about each qualification that ends soon and has not
// been renewed, once per value of reminderDays.
func (s *Service) QueueExpiryReminders(ctx context.Context) error {
	now := s.now()
	today, err := loadLatestDate(ctx, s.db.Queries, now)
	if err != nil {
		return err
	}
	users, err := loadActiveUsers(ctx, s.db.Queries)
	if err != nil {
		return err
	}

	for _, user := range users {
		for _, qualification := range user.listUnrenewedQualifications(today) {
			days, isDue := lo.Find(reminderDays, func(days int) bool { return !qualification.ValidTo.After(today.AddDate(0, 0, days)) })
			if !isDue {
				continue
			}
			err := mail.QueueEntry(ctx, s.db.Queries, mail.Entry{
				Kind:             mail.KindQualificationExpiry,
				RecipientIDs:     []uuid.UUID{user.account.ID},
				Content:          mail.Content{Qualification: qualification},
				At:               now,
				DeduplicationKey: fmt.Sprintf("expiry %d %s %s", days, qualification.ValidTo.Format(time.DateOnly), qualification.Name),
			})
			if err != nil {
				return fmt.Errorf("queue reminder for user %s: %w", user.account.ID, err)
			}
		}
	}
	return nil
}

// listUnrenewedQualifications returns those that are valid today, and that no other record
// replaces on the day after their end.
func (u qualifiedUser) listUnrenewedQualifications(today time.Time) []mail.Qualification {
	records := u.getQualifications()
	var unrenewed []mail.Qualification
	for _, training := range u.trainings {
		isCurrent := !training.IssuedAt.After(today) && !training.ExpiresAt.Before(today)
		isRenewed := lo.EveryBy(training.EnergyTypes, func(energyType api.EnergyType) bool {
			check := isolation.GetTrainingCheck(records.Trainings, isolation.EnergyType(energyType), training.ExpiresAt.AddDate(0, 0, 1))
			return check.Status == isolation.QualificationValid
		})
		if isCurrent && !isRenewed {
			unrenewed = append(unrenewed, mail.Qualification{
				Name: `training "` + training.QualificationTypeName + `"`, ValidTo: training.ExpiresAt.Time,
			})
		}
	}

	health := isolation.GetHealthCheck(records.HealthCertificates, today)
	nextHealth := isolation.GetHealthCheck(records.HealthCertificates, health.ValidTo.AddDate(0, 0, 1))
	if health.Status == isolation.QualificationValid && nextHealth.Status != isolation.QualificationValid {
		unrenewed = append(unrenewed, mail.Qualification{Name: "health certificate", ValidTo: health.ValidTo})
	}
	return unrenewed
}
