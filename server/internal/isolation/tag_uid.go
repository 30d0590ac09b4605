package isolation

import "strings"

var tagUIDSeparators = strings.NewReplacer(":", "", "-", "", " ", "")

// NormalizeTagUID returns text in upper case without separators, the form in which tag UIDs are
// stored and compared.
func NormalizeTagUID(text string) string {
	return strings.ToUpper(tagUIDSeparators.Replace(text))
}
