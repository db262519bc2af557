package media

import (
	"bufio"
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/image/webp"
)

const (
	maxConcurrentPixels = 32_000_000
	// maxImageSide bounds the resampling tables, whose size follows the longer side.
	maxImageSide     = 65_535
	thumbnailSide    = 480
	thumbnailQuality = 80
	// maxChunkCount bounds the time spent on a PNG or WebP made of empty chunks.
	maxChunkCount = 100_000
)

type imageFormat struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
	// stripMetadata copies only what rendering needs. Write errors surface in output.Flush.
	stripMetadata func(output *bufio.Writer, content *io.SectionReader) (orientation, error)
}

var imageFormats = map[string]imageFormat{
	"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode, stripJPEG},
	"image/png":  {png.DecodeConfig, png.Decode, stripPNG},
	"image/webp": {webp.DecodeConfig, webp.Decode, stripWebP},
	"image/gif":  {gif.DecodeConfig, gif.Decode, stripGIF},
}

// sourceImage is an image whose header and structure are valid and within the limits.
type sourceImage struct {
	content     *io.SectionReader
	mimeType    string
	format      imageFormat
	config      image.Config
	orientation orientation
}

// WriteSanitizedImage writes the version of KindImage content that may be served as an image:
// without EXIF, XMP, comments, embedded previews or trailing data, and so without GPS data.
//
// The pixels are copied unchanged, and a JPEG keeps its orientation as its only EXIF tag.
// A rotated PNG or WebP is re-encoded as an upright PNG, because viewers ignore the tag there.
func (i *Inspector) WriteSanitizedImage(ctx context.Context, output io.Writer, content *io.SectionReader) error {
	mimeType, err := detectMIMEType(content)
	if err != nil {
		return err
	}
	source, err := parseImage(content, mimeType)
	if err != nil {
		return err
	}
	if source.needsReencoding() {
		return i.withDecodedImage(ctx, source, func(decoded image.Image) error {
			return png.Encode(output, source.orientation.makeUpright(decoded))
		})
	}
	bufferedOutput := bufio.NewWriter(output)
	if _, err := source.format.stripMetadata(bufferedOutput, content); err != nil {
		return err
	}
	return bufferedOutput.Flush()
}

func (i *Inspector) inspectImage(ctx context.Context, content *io.SectionReader, mimeType string) (Info, error) {
	source, err := parseImage(content, mimeType)
	if err != nil {
		return Info{}, err
	}
	info := Info{Kind: KindImage, MIMEType: mimeType, SanitizedMIMEType: mimeType}
	info.Width, info.Height = source.config.Width, source.config.Height
	if source.orientation.swapsAxes() {
		info.Width, info.Height = info.Height, info.Width
	}
	if source.needsReencoding() {
		info.SanitizedMIMEType = "image/png"
	}
	err = i.withDecodedImage(ctx, source, func(decoded image.Image) (err error) {
		info.Thumbnail, err = encodeThumbnail(decoded, source.orientation)
		return err
	})
	return info, err
}

func parseImage(content *io.SectionReader, mimeType string) (sourceImage, error) {
	format, isImage := imageFormats[mimeType]
	if !isImage {
		return sourceImage{}, fmt.Errorf("%s is not a supported image type", mimeType)
	}
	config, err := format.decodeConfig(bufio.NewReader(cloneReader(content)))
	if err != nil {
		return sourceImage{}, err
	}
	if int64(config.Width)*int64(config.Height) > MaxImagePixels {
		return sourceImage{}, fmt.Errorf("%w: %d x %d", ErrImageTooLarge, config.Width, config.Height)
	}
	if min(config.Width, config.Height) < 1 || max(config.Width, config.Height) > maxImageSide {
		return sourceImage{}, fmt.Errorf("%w: image size %d x %d", errMalformed, config.Width, config.Height)
	}
	source := sourceImage{content: content, mimeType: mimeType, format: format, config: config}
	source.orientation, err = format.stripMetadata(bufio.NewWriter(io.Discard), content)
	return source, err
}

func (s sourceImage) needsReencoding() bool {
	return s.orientation != upright && s.mimeType != "image/jpeg"
}

// withDecodedImage holds the image's share of the pixel budget until process returns.
func (i *Inspector) withDecodedImage(ctx context.Context, source sourceImage, process func(image.Image) error) error {
	pixelCount := min(int64(source.config.Width)*int64(source.config.Height), maxConcurrentPixels)
	if err := i.pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return err
	}
	defer i.pixelBudget.Release(pixelCount)
	decoded, err := source.format.decode(bufio.NewReader(cloneReader(source.content)))
	if err != nil {
		return err
	}
	if decoded.Bounds().Empty() {
		return fmt.Errorf("%w: first frame is empty", errMalformed)
	}
	return process(decoded)
}

func encodeThumbnail(decoded image.Image, imageOrientation orientation) ([]byte, error) {
	size := decoded.Bounds().Size()
	if longerSide := max(size.X, size.Y); longerSide > thumbnailSide {
		size = size.Mul(thumbnailSide).Div(longerSide)
	}
	resized := imaging.Resize(decoded, max(size.X, 1), max(size.Y, 1), imaging.Box)
	// JPEG has no alpha channel, and transparent pixels would otherwise be black.
	opaque := imaging.PasteOntoBackground(imageOrientation.makeUpright(resized), color.White)
	var thumbnail bytes.Buffer
	err := jpeg.Encode(&thumbnail, opaque, &jpeg.Options{Quality: thumbnailQuality})
	return thumbnail.Bytes(), err
}
