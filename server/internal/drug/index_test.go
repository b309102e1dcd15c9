package drug

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var embeddedIndex = NewIndex(ListNames())

func searchNames(t *testing.T, index *Index, query string) []string {
	t.Helper()
	names, err := index.Search(query)
	require.NoError(t, err)
	return names
}

func TestSearchRanksExactThenPrefixThenWordPrefixThenSubstring(t *testing.T) {
	index := NewIndex([]string{"Aspironex", "Chelated iron", "Iron sulfate", "Zinc", "Iron"})

	assert.Equal(t, []string{"Iron", "Iron sulfate", "Chelated iron", "Aspironex"}, searchNames(t, index, "iron"))
}

func TestSearchListsANameOnce(t *testing.T) {
	assert.Equal(t, []string{"Co-codamol"}, searchNames(t, NewIndex([]string{"Co-codamol"}), "co"))
}

func TestSearchReturnsAtMostTwentyNames(t *testing.T) {
	assert.Len(t, searchNames(t, embeddedIndex, "a"), 20)
}

func TestSearchFindsNamesAsPeopleTypeThem(t *testing.T) {
	for query, expected := range map[string]string{
		"  PARACÉTAMOL ":   "Paracetamol",
		"acai":             "Açaí",
		"vitamin   d":      "Vitamin D",
		"vitamin b 12":     "Vitamin B12",
		"b12":              "Vitamin B12",
		"omega3":           "Omega-3",
		"co codamol":       "Co-codamol",
		"st johns wort":    "St. John's wort",
		"St. John’s":       "St. John's wort",
		"salbutamol\u200b": "Salbutamol",
	} {
		names := searchNames(t, embeddedIndex, query)

		require.NotEmpty(t, names, query)
		assert.Equal(t, expected, names[0], query)
	}
}

func TestSearchForPunctuationFindsNothing(t *testing.T) {
	assert.Empty(t, searchNames(t, embeddedIndex, "%_*"))
}

func TestSearchRejectsBlankAndOverlongQueries(t *testing.T) {
	for _, query := range []string{"", " \t", strings.Repeat("é", 81)} {
		_, err := embeddedIndex.Search(query)

		assert.ErrorIs(t, err, ErrInvalidQuery, "%q", query)
	}
}

func TestListHasAtLeast1500Names(t *testing.T) {
	assert.GreaterOrEqual(t, len(ListNames()), 1500)
}

func TestEveryNameIsTheFirstResultForItself(t *testing.T) {
	for _, name := range ListNames() {
		assert.Equal(t, name, searchNames(t, embeddedIndex, name)[0])
	}
}
