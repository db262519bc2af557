package media

import (
	"bufio"
	"encoding/binary"
	"fmt"
	"io"
	"slices"
)

const (
	webpHeaderBytes = 12
	// webpMetadataFlags are the EXIF and XMP bits in the first payload byte of the VP8X chunk.
	webpMetadataFlags = 0x08 | 0x04
)

var webpRenderingChunks = []string{"VP8X", "VP8 ", "VP8L", "ALPH", "ICCP"}

// riffChunk locates a chunk, including its header and padding.
type riffChunk struct {
	chunkType      string
	offset, length int64
}

func stripWebP(output *bufio.Writer, content *io.SectionReader) (orientation, error) {
	chunks, err := listWebPChunks(content)
	if err != nil {
		return 0, err
	}
	var renderingChunks []riffChunk
	imageOrientation, riffSize := upright, int64(len("WEBP"))
	for _, chunk := range chunks {
		if chunk.chunkType == "EXIF" {
			imageOrientation, err = readOrientation(content, chunk.offset+chunkHeaderBytes, chunk.length-chunkHeaderBytes)
			if err != nil {
				return 0, err
			}
		} else if slices.Contains(webpRenderingChunks, chunk.chunkType) {
			renderingChunks = append(renderingChunks, chunk)
			riffSize += chunk.length
		}
	}
	_, _ = output.Write(append(binary.LittleEndian.AppendUint32([]byte("RIFF"), uint32(riffSize)), "WEBP"...))
	for _, chunk := range renderingChunks {
		if err := copyWebPChunk(output, content, chunk); err != nil {
			return 0, err
		}
	}
	return imageOrientation, nil
}

func copyWebPChunk(output io.Writer, content *io.SectionReader, chunk riffChunk) error {
	if chunk.chunkType != "VP8X" {
		return copyRange(output, content, chunk.offset, chunk.length)
	}
	const vp8xChunkBytes = chunkHeaderBytes + 10
	if chunk.length != vp8xChunkBytes {
		return fmt.Errorf("%w: VP8X chunk length %d", errMalformed, chunk.length)
	}
	data, err := readAt(content, chunk.offset, chunk.length)
	if err != nil {
		return err
	}
	data[chunkHeaderBytes] &^= webpMetadataFlags
	_, err = output.Write(data)
	return err
}

func listWebPChunks(content *io.SectionReader) ([]riffChunk, error) {
	header, err := readAt(content, 0, webpHeaderBytes)
	if err != nil {
		return nil, err
	}
	endOffset := chunkHeaderBytes + int64(binary.LittleEndian.Uint32(header[4:]))
	var chunks []riffChunk
	for offset := int64(webpHeaderBytes); offset < endOffset; {
		if len(chunks) == maxChunkCount {
			return nil, fmt.Errorf("%w: more than %d WebP chunks", errMalformed, maxChunkCount)
		}
		if header, err = readAt(content, offset, chunkHeaderBytes); err != nil {
			return nil, err
		}
		payloadBytes := int64(binary.LittleEndian.Uint32(header[4:]))
		chunk := riffChunk{string(header[:4]), offset, chunkHeaderBytes + payloadBytes + payloadBytes%2}
		chunks = append(chunks, chunk)
		offset += chunk.length
	}
	return chunks, nil
}
