package seed

import (
	"fmt"
	"time"

	"nangan.app/server/api"
)

// listChats returns the demo chats. lek is in all of them and daniel in none.
func listChats() []chat {
	return append(directChats, towerChat, servicesChat, safetyChat, buildDeliveryChat())
}

var towerChat = chat{
	name:         "Tower B structure",
	members:      []string{"lek", "pim", "niran", "somchai", "mali", "arun", "ekachai"},
	unreadCounts: map[string]int{"lek": 4, "mali": 2, "ekachai": 6},
	addContent:   createTowerLibrary,
	messages: []chatMessage{
		newMessage(daysAgo(2, 7, 45), "lek", "Morning all. This group is for the Tower B structure, levels 10 to 14."),
		newMessage(daysAgo(2, 7, 52), "somchai", "รับทราบครับ วันนี้ทีมผมเข้าแบบเสาชั้น 12"),
		newMessage(daysAgo(2, 10, 20), "pim", "Gate 2 is closed until Friday. Use gate 4.", pinMessage),
		newMessage(daysAgo(2, 10, 24), "ekachai", "รถเทรลเลอร์เข้าประตู 4 ได้ไหมครับ"),
		newMessage(daysAgo(2, 10, 26), "pim", "ได้ค่ะ แต่ต้องมาก่อน 9 โมง", quotePrevious),
		newMessage(daysAgo(2, 14, 10), "lek", "ตั้งนั่งร้านฝั่งทิศเหนือ ชั้น 12",
			handOver("ekachai", "ติดราวกันตกและป้ายเขียวให้ครบ", daysAgo(1, 12, 0), api.HandoverActionAccept, api.HandoverActionComplete)),
		newMessage(daysAgo(1, 8, 5), "niran", "Formwork on grid C3 to C7 is done. Ready for inspection."),
		newMessage(daysAgo(1, 8, 6), "niran", "Two props near the lift core need replacing."),
		newMessage(daysAgo(1, 8, 15), "lek", "Thanks. I’ll be up at 9 with the consultant."),
		newMessage(daysAgo(1, 13, 40), "mali", "แบบชั้น 12 ฉบับแก้ไขครั้งที่ 3 อนุมัติแล้วนะคะ รับได้ที่ออฟฟิศสนาม"),
		newMessage(daysAgo(1, 13, 41), "mali", "", attachPDF("แบบชั้น12-rev3.pdf")),
		newMessage(daysAgo(1, 14, 30), "niran", "Extra props for the lift core",
			requestApproval("12 steel props, rented for two weeks. About 4,800 baht.", 2, "pim", "lek")),
		newMessage(daysAgo(1, 16, 20), "niran", "Strip formwork, level 11", attachPhotos(2),
			handOver("lek", "Start on the east side. Leave the props under the beams.", minutesAgo(125), api.HandoverActionAccept)),
		newMessage(daysAgo(1, 16, 55), "somchai", "พรุ่งนี้เทคอนกรีตพื้นโซน A ครับ ปั๊มมา 7 โมง"),
		newMessage(minutesAgo(95), "arun", "Pump is set up. First truck is on the way."),
		newMessage(minutesAgo(88), "lek", "Good. Slump test on every truck today, please."),
		newMessage(minutesAgo(87), "lek", "ใครว่างช่วยกั้นโซน C ให้ด้วยครับ"),
		newMessage(minutesAgo(45), "lek", "Pour slab, level 12 zone A", attachPhotos(3),
			handOver("somchai", "Five trucks. Cover the slab as soon as it is floated.", minutesAgo(-420))),
		newMessage(minutesAgo(29), "niran", "Rebar on level 12 is ready for checking", attachPhotos(1)),
		newMessage(minutesAgo(21), "somchai", "กั้นโซน C เรียบร้อยแล้วครับ"),
		newMessage(minutesAgo(18), "lek", "ขอบคุณครับ", quotePrevious),
		newMessage(minutesAgo(12), "niran", "@Lek rebar is ready", mentionFirstWord("lek"), attachPhotos(2)),
		newMessage(minutesAgo(6), "arun", "example-bad.test/login"),
		newMessage(minutesAgo(4), "pim", "Wind is down to 12 km/h, so the crane can work."),
		newMessage(minutesAgo(3), "pim", "Crane lift at 14:00. Keep zone C clear.", markImportant("niran", "somchai", "arun")),
	},
}

var servicesChat = chat{
	name:         "งานระบบ ชั้น 12",
	members:      []string{"niran", "lek", "mali", "ekachai", "somchai"},
	unreadCounts: map[string]int{"lek": 6},
	mutedBy:      []string{"lek"},
	messages: []chatMessage{
		newMessage(daysAgo(3, 9, 10), "niran", "กลุ่มนี้ใช้คุยงานไฟฟ้าและประปาชั้น 12 นะครับ"),
		newMessage(daysAgo(3, 9, 30), "lek", "ฝากวางปลอกท่อให้ครบก่อนเทพื้นด้วยครับ"),
		newMessage(daysAgo(1, 11, 2), "ekachai", "ชั้นที่ ๒ ปั๊มน้ำ ผู้รับเหมาจะเข้ามาดูบ่ายนี้ครับ"),
		newMessage(daysAgo(1, 15, 48), "mali", "ท่อ PVC 4 นิ้วเหลือ 6 เส้น สั่งเพิ่มแล้วค่ะ"),
		newMessage(minutesAgo(110), "mali", "Overtime, 3 hours",
			requestApproval("Six people on Monday, to finish the drainage before the ceiling closes.", 1, "niran", "lek")),
		newMessage(minutesAgo(70), "ekachai", "เดินท่อน้ำทิ้งฝั่งตะวันออกเสร็จแล้วครับ", attachPhotos(3)),
		newMessage(minutesAgo(69), "ekachai", "เหลือทดสอบแรงดันอย่างเดียว"),
		newMessage(minutesAgo(52), "mali", "ขอรูปก่อนปิดฝ้าด้วยนะคะ"),
		newMessage(minutesAgo(36), "niran", "บ่ายสองตัดไฟชั่วคราว 30 นาทีครับ"),
	},
}

var safetyChat = chat{
	name:    "Safety team",
	members: []string{"pim", "lek", "arun", "mali"},
	messages: []chatMessage{
		newMessage(daysAgo(4, 7, 30), "pim", "Toolbox talk at 07:45 by the site office. Topic: working at height."),
		newMessage(daysAgo(4, 11, 12), "arun", "Edge protection is missing on level 11, east side."),
		newMessage(daysAgo(4, 11, 14), "lek", "Stop work there until it’s fixed.", markImportant("pim", "arun", "mali")),
		newMessage(daysAgo(4, 13, 5), "arun", "Fixed and tagged 👍", addLikes("lek", "pim", "mali")),
		newMessage(daysAgo(1, 10, 15), "lek", "Hot work permit, level 10",
			requestApproval("Welding the stair brackets. A fire watch stays for an hour afterwards.", 0, "pim")),
		newMessage(daysAgo(1, 17, 10), "mali", "Harness check for the night crew is done"),
	},
}

var directChats = []chat{
	{
		members:      []string{"somchai", "lek"},
		unreadCounts: map[string]int{"lek": 1},
		messages: []chatMessage{
			newMessage(daysAgo(1, 15, 20), "somchai", "พี่เล็กครับ ปูนถุงเหลือไม่ถึง 20 ถุงแล้ว"),
			newMessage(daysAgo(1, 15, 26), "lek", "สั่งเพิ่มให้แล้ว 200 ถุง พรุ่งนี้เข้า"),
			newMessage(daysAgo(1, 15, 27), "somchai", "ขอบคุณครับ"),
			newMessage(minutesAgo(10), "somchai", "ปูนมาถึงแล้วครับ รออยู่ประตู 4"),
		},
	},
	{
		members: []string{"pim", "lek"},
		messages: []chatMessage{
			newMessage(minutesAgo(61), "pim", "Can the install team do 3 hours of overtime on Monday?"),
			newMessage(minutesAgo(60), "pim", "Six people. We’re a day behind on level 12."),
			newMessage(minutesAgo(54), "lek", "Approved, go ahead"),
		},
	},
	{
		members: []string{"lek", "arun"},
		messages: []chatMessage{
			newMessage(daysAgo(3, 12, 20), "arun", "", playGame(api.GameNameGomoku, "lek", 112, 113, 97, 127, 96)),
			newMessage(daysAgo(2, 9, 30), "lek", "", callUser("arun", 154*time.Second)),
			newMessage(daysAgo(2, 9, 41), "arun", "", recordVoice, addLikes("lek")),
			newMessage(daysAgo(2, 12, 2), "lek", "Do you still have the laser level?"),
			newMessage(daysAgo(2, 12, 9), "arun", "It’s in the blue container, top shelf"),
		},
	},
}

// buildDeliveryChat returns a history of 132 messages, which spans several pages.
func buildDeliveryChat() chat {
	const truckCount = 5
	deliveries := chat{name: "Concrete suppliers", members: []string{"mali", "lek", "somchai", "arun"}}
	for pourIndex := range 11 {
		dayCount := 23 - 2*pourIndex
		location := fmt.Sprintf("level %d, zone %c", 8+pourIndex/3, 'A'+pourIndex%3)
		messages := []chatMessage{
			newMessage(daysAgo(dayCount, 7, 10), "mali", fmt.Sprintf("Today’s pour: %s. %d trucks booked.", location, truckCount)),
		}
		for truck := 1; truck <= truckCount; truck++ {
			slump := 10 + (pourIndex+truck)%3
			messages = append(messages,
				newMessage(daysAgo(dayCount, 7+truck, 5+pourIndex), "somchai", fmt.Sprintf("รถปูนคันที่ %d ถึงแล้วครับ", truck)),
				newMessage(daysAgo(dayCount, 7+truck, 14+pourIndex), "arun", fmt.Sprintf("Truck %d: slump %d cm, accepted", truck, slump)))
		}
		messages = append(messages, newMessage(daysAgo(dayCount, 14, 20), "lek", fmt.Sprintf("Finished %s. Thanks, all.", location)))
		deliveries.messages = append(deliveries.messages, messages...)
	}
	return deliveries
}
