package httpapi

import (
	"cmp"
	"io"
	"mime/multipart"

	"github.com/gofiber/fiber/v2"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
)

const (
	// maxEnvelopeBytes is the room for the multipart headers and text parts around a file.
	maxEnvelopeBytes = 64 << 10
	maxNameLength    = 255
)

func (handlers *handlers) uploadAttachment(c *fiber.Ctx) error {
	ctx := c.UserContext()
	caller := getCaller(ctx)
	upload := attachment.Upload{MaxBytes: attachment.MaxFileBytes}
	if !caller.IsOnboarded {
		upload.MaxBytes = attachment.MaxOnboardingFileBytes
	}
	maxRequestBytes := upload.MaxBytes + maxEnvelopeBytes
	if int64(c.Request().Header.ContentLength()) > maxRequestBytes {
		return apperror.New(apperror.TooLarge, api.ErrorCodeFileTooLarge, "file exceeds %d bytes", upload.MaxBytes)
	}
	boundary, stream := string(c.Request().Header.MultipartFormBoundary()), c.Context().RequestBodyStream()
	if boundary == "" || stream == nil || c.Get(fiber.HeaderContentEncoding) != "" {
		return apperror.New(apperror.Invalid, api.ErrorCodeValidationFailed, "the request body must be uncompressed multipart/form-data")
	}
	body := io.LimitReader(deadlineReader{stream, c.Context().Conn().SetReadDeadline}, maxRequestBytes)

	var stored api.Attachment
	err := readUploadParts(multipart.NewReader(body, boundary), &upload)
	switch {
	case err != nil:
	case upload.Content == nil:
		stored, err = handlers.Attachments.FindByHash(ctx, caller.UserID, upload.Digest)
	default:
		stored, err = handlers.Attachments.Store(ctx, caller.UserID, upload)
	}
	// Most clients read the response only after they have sent the whole request.
	if apperror.GetCode(err) != api.ErrorCodeUploadIncomplete {
		_, _ = io.Copy(io.Discard, body)
	}
	if err != nil {
		return err
	}
	return c.JSON(stored)
}

// readUploadParts reads the text parts and stops at the start of the file, if there is one.
func readUploadParts(parts *multipart.Reader, upload *attachment.Upload) error {
	incompleteError := apperror.New(apperror.Invalid, api.ErrorCodeUploadIncomplete, "the multipart body is malformed or cut off")
	for {
		part, err := parts.NextRawPart()
		if err == io.EOF { //nolint:errorlint // NextRawPart wraps io.EOF when the body is cut off.
			return nil
		}
		if err != nil {
			return incompleteError
		}
		if part.FormName() == "file" {
			upload.Content, upload.Name = part, cmp.Or(upload.Name, part.FileName())
			if len([]rune(upload.Name)) > maxNameLength {
				return apperror.NewForField(apperror.Invalid, "name", api.ErrorCodeTooLong, "name exceeds %d code points", maxNameLength)
			}
			return nil
		}
		value, err := io.ReadAll(io.LimitReader(part, maxEnvelopeBytes))
		if err != nil {
			return incompleteError
		}
		switch part.FormName() {
		case "sha256":
			upload.Digest = string(value)
		case "name":
			upload.Name = string(value)
		}
	}
}
