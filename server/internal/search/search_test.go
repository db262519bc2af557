package search_test

import (
	"errors"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textsearch"
)

func searchRoom(crew apptest.Crew, query string) []api.SearchResult {
	return apptest.Fetch[api.SearchResultList](crew.Mali, "/rooms/"+crew.RoomID+"/search?query="+url.QueryEscape(query)).Results
}

func TestSearchCoversNotesAlbumNamesAndCaptionsOfOneRoom(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.CreateNote(crew.Lek.CreateDirectRoom(crew.Mali), "คอนกรีต", "")
	crew.Lek.CreateNote(crew.RoomID, "แผนงาน", "พรุ่งนี้เทคอนกรีตชั้นสาม")
	crew.Lek.AddAlbumPhoto(crew.Lek.CreateAlbum(crew.RoomID, "งานคอนกรีต"), crew.Lek.UploadImage(1), "บ่มคอนกรีต")

	results := searchRoom(crew, "คอนกรีต")

	require.Len(t, results, 3)
	require.Equal(t, api.Snippet{Text: "บ่มคอนกรีต", Start: 3, Length: 7}, results[0].Snippet)
	require.NotNil(t, results[0].Attachment)
	require.True(t, results[1].IsTitleMatch)
	require.Equal(t, api.Snippet{Text: "พรุ่งนี้เทคอนกรีตชั้นสาม", Start: 10, Length: 7}, results[2].Snippet)
}

func TestWildcardsMatchOnlyThemselves(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.CreateNote(crew.RoomID, "Progress", "100% done")
	crew.Lek.CreateNote(crew.RoomID, "Mix", "320 ksc")

	require.Len(t, searchRoom(crew, "%"), 1)
	require.Empty(t, searchRoom(crew, "_"))
}

func BenchmarkSearchIn5000NotesAndCaptions(b *testing.B) {
	crew := apptest.StartCrew(b)
	albumID := crew.Lek.CreateAlbum(crew.RoomID, "Site")
	body := strings.Repeat("พรุ่งนี้เทคอนกรีตชั้นสาม Slump test on every truck. ", 10)
	caption := "เหล็กเสริมก่อนเทคอนกรีต grid C3"
	require.NoError(b, crew.DB.Write(b.Context(), func(tx *database.Tx) (err error) {
		for index := range 2500 {
			err = errors.Join(err, tx.Create(&model.Note{
				ID: model.NewID(), RoomID: crew.RoomID, AuthorID: crew.Lek.ID, UpdatedAt: model.Timestamp(index),
				Title: "plan", Body: body, SearchText: "plan\n" + textsearch.Normalize(body),
			}).Error, tx.Create(&model.AlbumPhoto{
				ID: model.NewID(), AlbumID: albumID, RoomID: crew.RoomID, AuthorID: crew.Lek.ID, UpdatedAt: model.Timestamp(index),
				Caption: caption, SearchText: textsearch.Normalize(caption),
			}).Error)
		}
		return err
	}))
	for name, query := range map[string]string{"AllMatch": "คอนกรีต", "NoneMatches": "นั่งร้าน"} {
		b.Run(name, func(b *testing.B) { apptest.ReportMedian(b, func() { searchRoom(crew, query) }) })
	}
}
