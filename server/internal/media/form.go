package media

import (
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"strings"

	"hasp/server/api"
	"hasp/server/internal/apperror"
)

const maxKindBytes = 64

var (
	errKindInvalid    = apperror.NewInvalidField("kind", "The kind must be photo, panorama, plan or document.")
	errFileMissing    = newFileError("Choose an image.")
	errMultipleFiles  = newFileError("Send one image at a time.")
	errFormIncomplete = apperror.NewRefusal(api.ErrorCodeInvalidRequest, "The upload was interrupted. Try again.")
)

type uploadForm struct {
	kind      api.MediaKind
	byteCount int64
}

// receiveForm reads the parts in any order, streams the file to filePath, and returns the kind.
func receiveForm(reader *multipart.Reader, filePath string) (api.MediaKind, error) {
	var form uploadForm
	for {
		part, err := reader.NextPart()
		// Not errors.Is: NextPart wraps io.EOF if the body ends before the final boundary.
		if err == io.EOF {
			break
		}
		if err != nil {
			return "", convertReadError(err)
		}
		if err := form.readPart(part, filePath); err != nil {
			return "", convertReadError(err)
		}
		if err := checkByteCount(form.kind, form.byteCount); err != nil {
			return "", err
		}
	}
	if !form.kind.Valid() {
		return "", errKindInvalid
	}
	if form.byteCount == 0 {
		return "", errFileMissing
	}
	return form.kind, nil
}

func (f *uploadForm) readPart(part *multipart.Part, filePath string) error {
	switch part.FormName() {
	case "kind":
		value, err := io.ReadAll(io.LimitReader(part, maxKindBytes))
		f.kind = api.MediaKind(strings.ToLower(strings.TrimSpace(string(value))))
		return err
	case "file":
		return createFile(filePath, func(file io.Writer) (err error) {
			f.byteCount, err = io.Copy(file, io.LimitReader(part, MaxFileBytes+1))
			return err
		})
	default:
		return nil
	}
}

// convertReadError attributes every error to the request, except a failure of the server's disk.
func convertReadError(err error) error {
	if errors.Is(err, fs.ErrExist) {
		return errMultipleFiles
	}
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return err
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return newTooLargeError(MaxFileBytes)
	}
	return errFormIncomplete
}
