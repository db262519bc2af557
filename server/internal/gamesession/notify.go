package gamesession

import (
	"strings"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
)

// Each template has {game} in addition to the placeholders of a model.NoticeTemplate.
var (
	invitedTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} invited you to play {game}",
		api.LanguageTh: "{names} ชวนคุณเล่น{game}",
	}
	acceptedTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} is ready to play {game}",
		api.LanguageTh: "{names} พร้อมเล่น{game}แล้ว",
	}
	turnTemplate = model.NoticeTemplate{
		api.LanguageEn: "Your turn in {game} with {names}",
		api.LanguageTh: "ถึงตาคุณแล้วในเกม{game}กับ {names}",
	}
	finishedTemplate = model.NoticeTemplate{
		api.LanguageEn: "Your game of {game} with {names} is over",
		api.LanguageTh: "เกม{game}กับ {names} จบแล้ว",
	}
	resignedTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} resigned. You won {game}",
		api.LanguageTh: "{names} ยอมแพ้ คุณชนะเกม{game}",
	}
)

var gameTitles = map[api.GameName]map[api.Language]string{
	api.GameNameCheckers:       {api.LanguageEn: "checkers", api.LanguageTh: "หมากฮอส"},
	api.GameNameOthello:        {api.LanguageEn: "Othello", api.LanguageTh: "โอเทลโล"},
	api.GameNameGomoku:         {api.LanguageEn: "Gomoku", api.LanguageTh: "โกโมกุ"},
	api.GameNameTicTacToe:      {api.LanguageEn: "tic-tac-toe", api.LanguageTh: "โอเอ็กซ์"},
	api.GameNameConnectFour:    {api.LanguageEn: "connect four", api.LanguageTh: "เรียงสี่"},
	api.GameNameDotsAndBoxes:   {api.LanguageEn: "dots and boxes", api.LanguageTh: "ต่อจุดปิดกล่อง"},
	api.GameNameMancala:        {api.LanguageEn: "mancala", api.LanguageTh: "หมากหลุม"},
	api.GameNameBattleship:     {api.LanguageEn: "battleship", api.LanguageTh: "เรือรบ"},
	api.GameNameNineMensMorris: {api.LanguageEn: "nine men’s morris", api.LanguageTh: "หมากเก้าตัว"},
	api.GameNameChineseChess:   {api.LanguageEn: "Chinese chess", api.LanguageTh: "หมากรุกจีน"},
}

// notifyOpponent tells the other player what actorID did.
func notifyOpponent(tx *database.Tx, row model.Game, actorID string, gameTemplate model.NoticeTemplate, now time.Time) {
	template := model.NoticeTemplate{}
	for language, body := range gameTemplate {
		template[language] = strings.ReplaceAll(body, "{game}", gameTitles[row.Name][language])
	}
	notification.Notify(tx, model.Notice{
		Kind:         api.NotificationKindGame,
		RoomID:       row.RoomID,
		MessageID:    row.ID,
		UserIDs:      []string{row.GetOtherPlayerID(actorID)},
		Template:     template,
		NamedUserIDs: []string{actorID},
		CreatedAt:    model.NewTimestamp(now),
	})
}

func withdrawNotifications(tx *database.Tx, row model.Game, userID string, now time.Time) {
	notification.WithdrawMessage(tx, model.Message{ID: row.ID, RoomID: row.RoomID}, []string{userID}, model.NewTimestamp(now))
}
