package audit

import (
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
)

// record is the decoded OldValue or NewValue of an entry. It is empty if that value is absent.
type record struct {
	properties map[string]any
	steps      []api.TreeStep
	getLabel   func(entityID string) string
}

// valueReader returns the values of one field of a record as text.
type valueReader func(record) []string

func (r *record) decodeValue(value json.RawMessage) error {
	if value == nil {
		return nil
	}
	if err := json.Unmarshal(value, &r.properties); err != nil || r.properties["steps"] == nil {
		return err
	}
	var tree struct{ Steps []api.TreeStep }
	err := json.Unmarshal(value, &tree)
	r.steps = tree.Steps
	return err
}

// listEntityIDs returns every id for which a valueReader can call getLabel.
func (r *record) listEntityIDs() []uuid.UUID {
	entityIDs := lo.Map(r.steps, func(step api.TreeStep, _ int) uuid.UUID { return step.PointID })
	for _, value := range r.properties {
		text, _ := value.(string)
		if entityID, err := uuid.Parse(text); err == nil {
			entityIDs = append(entityIDs, entityID)
		}
	}
	return entityIDs
}

// readProperty reads a scalar or an array of scalars.
func readProperty(name string) valueReader {
	return func(r record) []string { return formatValues(r.properties[name]) }
}

// readLabel reads a property that holds an id, and returns the label of that entity.
func readLabel(name string) valueReader {
	return func(r record) []string {
		return lo.Map(formatValues(r.properties[name]), func(entityID string, _ int) string { return r.getLabel(entityID) })
	}
}

// readPosition reads a pair of coordinates, multiplies them by scale and applies format.
func readPosition(xName, yName string, scale float64, format string) valueReader {
	return func(r record) []string {
		x, hasX := r.properties[xName].(float64)
		y, hasY := r.properties[yName].(float64)
		if !hasX || !hasY {
			return []string{}
		}
		return []string{fmt.Sprintf(format, x*scale, y*scale)}
	}
}

// readSteps returns a line per step with its outline number, such as "2.1 Test T-1".
func readSteps(r record) []string {
	numbers := map[uuid.UUID]string{}
	childCounts := map[uuid.UUID]int{}
	lines := make([]string, len(r.steps))
	// Steps are stored in depth-first order, so a parent precedes its children.
	for index, step := range r.steps {
		parentID := lo.FromPtr(step.ParentStepID)
		childCounts[parentID]++
		numbers[step.ID] = strings.TrimPrefix(fmt.Sprintf("%s.%d", numbers[parentID], childCounts[parentID]), ".")

		lines[index] = fmt.Sprintf("%s %s %s", numbers[step.ID], lo.Capitalize(string(step.Kind)), r.getLabel(step.PointID.String()))
		if step.Instruction != nil {
			lines[index] += ": " + *step.Instruction
		}
	}
	return lines
}

func formatValues(value any) []string {
	switch value := value.(type) {
	case []any:
		return lo.FlatMap(value, func(element any, _ int) []string { return formatValues(element) })
	case string:
		return lo.Compact([]string{value})
	case float64:
		return []string{strconv.FormatFloat(value, 'f', -1, 64)}
	case bool:
		return []string{strconv.FormatBool(value)}
	default:
		return []string{}
	}
}
