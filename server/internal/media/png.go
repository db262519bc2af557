package media

import (
	"bufio"
	"encoding/binary"
	"fmt"
	"io"
	"slices"
)

const (
	pngSignature     = "\x89PNG\r\n\x1a\n"
	chunkHeaderBytes = 8
	pngChecksumBytes = 4
)

var pngRenderingChunks = []string{
	"IHDR", "PLTE", "IDAT", "IEND", "tRNS", "gAMA", "cHRM", "sRGB", "iCCP", "cICP", "sBIT", "pHYs",
	"acTL", "fcTL", "fdAT",
}

func stripPNG(output *bufio.Writer, content *io.SectionReader) (orientation, error) {
	_, _ = output.WriteString(pngSignature)
	imageOrientation, offset := upright, int64(len(pngSignature))
	for range maxChunkCount {
		header, err := readAt(content, offset, chunkHeaderBytes)
		if err != nil {
			return 0, err
		}
		payloadBytes, chunkType := int64(binary.BigEndian.Uint32(header)), string(header[4:])
		chunkBytes := chunkHeaderBytes + payloadBytes + pngChecksumBytes
		if chunkType == "eXIf" {
			imageOrientation, err = readOrientation(content, offset+chunkHeaderBytes, payloadBytes)
		} else if slices.Contains(pngRenderingChunks, chunkType) {
			err = copyRange(output, content, offset, chunkBytes)
		}
		if err != nil || chunkType == "IEND" {
			return imageOrientation, err
		}
		offset += chunkBytes
	}
	return 0, fmt.Errorf("%w: more than %d PNG chunks", errMalformed, maxChunkCount)
}

func copyRange(output io.Writer, content *io.SectionReader, offset, length int64) error {
	_, err := io.CopyN(output, io.NewSectionReader(content, offset, length), length)
	return err
}
