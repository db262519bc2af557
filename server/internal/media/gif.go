package media

import (
	"bufio"
	"bytes"
	"fmt"
	"io"
)

const (
	gifExtension      = 0x21
	gifFrame          = 0x2c
	gifTrailer        = 0x3b
	gifGraphicControl = "\x21\xf9"
	gifLoopCount      = "\x21\xff\x0bNETSCAPE2.0"

	gifHeaderBytes      = 13
	gifHeaderFlagsIndex = 10
	gifFrameBytes       = 10
	gifFrameFlagsIndex  = 9
)

// stripGIF keeps every frame with its timing, and drops the other extensions, such as XMP.
func stripGIF(output *bufio.Writer, content *io.SectionReader) (orientation, error) {
	input := bufio.NewReader(cloneReader(content))
	err := copyGIFDescriptor(output, input, gifHeaderBytes, gifHeaderFlagsIndex)
	for err == nil {
		// Peek returns fewer bytes near the end; a missing trailer is tolerated, as in viewers.
		block, _ := input.Peek(len(gifLoopCount))
		switch {
		case len(block) == 0 || block[0] == gifTrailer:
			return upright, output.WriteByte(gifTrailer)
		case block[0] == gifFrame:
			if err = copyGIFDescriptor(output, input, gifFrameBytes, gifFrameFlagsIndex); err == nil {
				err = copyGIFSubBlocks(output, input, 1) // The prefix is the LZW code size.
			}
		case bytes.HasPrefix(block, []byte(gifGraphicControl)), string(block) == gifLoopCount:
			err = copyGIFSubBlocks(output, input, 2)
		case block[0] == gifExtension:
			err = copyGIFSubBlocks(io.Discard, input, 2)
		default:
			err = fmt.Errorf("%w: GIF block type %#x", errMalformed, block[0])
		}
	}
	return 0, err
}

// copyGIFDescriptor copies a screen or frame descriptor and the color table that it announces.
func copyGIFDescriptor(output io.Writer, input *bufio.Reader, length, flagsIndex int) error {
	descriptor, err := input.Peek(length)
	if err != nil {
		return err
	}
	if flags := descriptor[flagsIndex]; flags&0x80 != 0 {
		length += 3 << (flags&0x07 + 1)
	}
	_, err = io.CopyN(output, input, int64(length))
	return err
}

// copyGIFSubBlocks copies prefixBytes, then length-prefixed sub-blocks through the empty one.
func copyGIFSubBlocks(output io.Writer, input *bufio.Reader, prefixBytes int64) error {
	if _, err := io.CopyN(output, input, prefixBytes); err != nil {
		return err
	}
	for {
		header, err := input.Peek(1)
		if err != nil {
			return err
		}
		length := int64(header[0])
		if _, err := io.CopyN(output, input, 1+length); err != nil || length == 0 {
			return err
		}
	}
}
