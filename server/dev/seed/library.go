package seed

import (
	"context"
	"errors"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

type checklistEntry struct {
	text string
	// doneBy is empty for an item that is not ticked in the current run.
	doneBy     string
	getTime    relativeTime
	photoCount int
}

var pourChecklist = []checklistEntry{
	{text: "Check rebar spacing", doneBy: "niran", getTime: minutesAgo(87), photoCount: 1},
	{text: "Clean formwork", doneBy: "somchai", getTime: minutesAgo(61), photoCount: 2},
	{text: "Tape off zone C"},
	{text: "Slump test, first truck"},
	{text: "ตรวจค้ำยันก่อนเทปูน"},
	{text: "Cover slab for curing"},
}

var towerNotes = []struct {
	author  string
	getTime relativeTime
	request api.CreateNoteRequest
}{
	{"pim", daysAgo(2, 11, 0), api.CreateNoteRequest{
		Title: "Site rules for visitors",
		Body:  "Sign in at gate 4.\nHelmet, vest and boots at all times.\nStay with your escort above level 8.",
	}},
	{"lek", daysAgo(1, 9, 40), api.CreateNoteRequest{
		Title: "Concrete mix, levels 10 to 14",
		Body:  "Columns: 400 ksc. Slabs: 320 ksc.\nSlump 10 to 12 cm.\nTake three cubes from every fifth truck.",
	}},
	{"somchai", daysAgo(1, 17, 5), api.CreateNoteRequest{
		Title: "แผนเทปูนโซน A",
		Body:  "พรุ่งนี้เทคอนกรีตพื้นชั้น 12 โซน A\nปั๊มมาถึง 7 โมง รถปูน 5 คัน\nบ่มน้ำต่อเนื่อง 7 วัน",
	}},
}

var rebarCaptions = []string{"Top bars at grid C3", "เหล็กเสริมก่อนเทคอนกรีต", "Cover blocks near the lift core"}

// createTowerLibrary adds a checklist with one ended run, notes and an album to a room of which lek is the admin.
func createTowerLibrary(ctx context.Context, seeder *seeder, roomID string) error {
	for _, entry := range towerNotes {
		seeder.setTime(entry.getTime(seeder.startTime))
		if _, err := seeder.Notes.Create(ctx, seeder.userIDs[entry.author], roomID, entry.request); err != nil {
			return err
		}
	}
	return errors.Join(seeder.createAlbum(ctx, roomID), seeder.createChecklist(ctx, roomID))
}

func (seeder *seeder) createAlbum(ctx context.Context, roomID string) error {
	seeder.setTime(minutesAgo(27)(seeder.startTime))
	created, err := seeder.Albums.Create(ctx, seeder.userIDs["niran"], roomID, api.CreateAlbumRequest{Name: "Level 12 rebar"})
	if err != nil {
		return err
	}
	attachmentIDs, err := seeder.uploadFiles(ctx, "niran", len(rebarCaptions), "")
	if err != nil {
		return err
	}
	photos := make([]api.NewAlbumPhoto, len(attachmentIDs))
	for index, attachmentID := range attachmentIDs {
		photos[index] = api.NewAlbumPhoto{AttachmentID: attachmentID, Caption: rebarCaptions[index]}
	}
	return seeder.Albums.AddPhotos(ctx, created.AuthorID, created.ID, api.AddAlbumPhotosRequest{Photos: photos})
}

func (seeder *seeder) createChecklist(ctx context.Context, roomID string) error {
	adminID := seeder.userIDs["lek"]
	for _, entry := range pourChecklist {
		if _, err := seeder.Checklists.AddItem(ctx, adminID, roomID, api.AddChecklistItemRequest{Text: entry.text}); err != nil {
			return err
		}
	}
	var endedRun []checklistEntry
	for index := range pourChecklist {
		endedRun = append(endedRun, checklistEntry{doneBy: []string{"niran", "somchai", "arun"}[index%3], getTime: daysAgo(1, 8+index, 10)})
	}
	runID, err := seeder.tickItems(ctx, roomID, endedRun)
	if err != nil {
		return err
	}
	if err := seeder.Checklists.Reset(ctx, adminID, roomID, runID); err != nil {
		return err
	}
	_, err = seeder.tickItems(ctx, roomID, pourChecklist)
	return err
}

// tickItems applies entries[index] to the item at that index, and returns the run's ID.
func (seeder *seeder) tickItems(ctx context.Context, roomID string, entries []checklistEntry) (string, error) {
	current, err := seeder.Timeline.GetChecklist(ctx, seeder.userIDs["lek"], roomID)
	if err != nil {
		return "", err
	}
	for index, entry := range entries {
		if entry.doneBy == "" {
			continue
		}
		seeder.setTime(entry.getTime(seeder.startTime))
		request := api.TickRequest{ClientTickID: model.NewID(), RunID: current.RunID, Done: true}
		attachmentIDs, err := seeder.uploadFiles(ctx, entry.doneBy, entry.photoCount, "")
		if err != nil {
			return "", err
		}
		if entry.photoCount > 0 {
			request.PhotoID = &attachmentIDs[entry.photoCount-1]
		}
		if _, err := seeder.Checklists.Tick(ctx, seeder.userIDs[entry.doneBy], current.Items[index].ID, request); err != nil {
			return "", err
		}
	}
	return current.RunID, nil
}
