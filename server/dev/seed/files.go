package seed

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
)

type seedFile struct {
	name    string
	content []byte
}

var (
	skyColors     = []color.RGBA{{156, 197, 230, 255}, {233, 199, 155, 255}, {184, 206, 218, 255}}
	groundColor   = color.RGBA{150, 136, 112, 255}
	hazeColor     = color.RGBA{20, 28, 40, 40}
	concreteColor = color.RGBA{107, 116, 130, 255}
	nettingColor  = color.RGBA{10, 84, 62, 140}
	craneColor    = color.RGBA{217, 119, 6, 255}
	cableColor    = color.RGBA{51, 65, 85, 255}
)

// drawSitePhoto draws a concrete frame under a tower crane. Each variant has its own sky and height.
func drawSitePhoto(variant int) (seedFile, error) {
	const width, height, groundY, floorHeight = 640, 480, 440, 52
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	fillRectangle := func(fill color.RGBA, left, top, right, bottom int) {
		draw.Draw(canvas, image.Rect(left, top, right, bottom), image.NewUniform(fill), image.Point{}, draw.Over)
	}
	fillRectangle(skyColors[variant%len(skyColors)], 0, 0, width, height)
	for left := 0; left < width; left += 80 {
		fillRectangle(hazeColor, left, 280+(left*7+variant*50)%110, left+64, groundY)
	}
	roofY := groundY - (4+variant%2)*floorHeight
	for slabY := roofY; slabY < groundY; slabY += floorHeight {
		fillRectangle(concreteColor, 90, slabY, 410, slabY+12)
	}
	for left := 100; left < 400; left += 72 {
		fillRectangle(concreteColor, left, roofY-30, left+12, groundY)
	}
	fillRectangle(nettingColor, 90, groundY-2*floorHeight, 410, groundY)
	hookX := 250 + 50*variant
	fillRectangle(craneColor, 500, 30, 520, groundY)
	fillRectangle(craneColor, 200, 62, 600, 76)
	fillRectangle(cableColor, 560, 76, 600, 104)
	fillRectangle(cableColor, hookX, 76, hookX+3, 122)
	fillRectangle(cableColor, hookX-36, 122, hookX+39, 132)
	fillRectangle(groundColor, 0, groundY, width, height)

	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: 85})
	return seedFile{fmt.Sprintf("site-%d.jpg", variant+1), encoded.Bytes()}, err
}

// buildPlanPDF returns a one-page drawing of a column grid.
func buildPlanPDF() []byte {
	page := "BT /F1 20 Tf 70 530 Td (Tower B, level 12: column grid, revision 3) Tj ET\n70 70 700 420 re S\n"
	for columnIndex := range 7 * 4 {
		page += fmt.Sprintf("%d %d 14 14 re f\n", 113+columnIndex%7*100, 123+columnIndex/7*100)
	}
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 842 595] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(page), page),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
	}
	document, offsets := "%PDF-1.4\n", "0000000000 65535 f \n"
	for index, object := range objects {
		offsets += fmt.Sprintf("%010d 00000 n \n", len(document))
		document += fmt.Sprintf("%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf([]byte(document), "xref\n0 %d\n%strailer\n<< /Size %[1]d /Root 1 0 R >>\nstartxref\n%[3]d\n%%%%EOF\n",
		len(objects)+1, offsets, len(document))
}
