package media

import (
	"errors"
	"io"
	"os"
)

const fileMode = 0o640

// createFile returns once the output of writeContent is on disk. It fails if path exists.
func createFile(path string, writeContent func(io.Writer) error) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	if err := writeContent(file); err != nil {
		return errors.Join(err, file.Close())
	}
	return errors.Join(file.Sync(), file.Close())
}
