package media

import (
	"bufio"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"
	"os"

	"golang.org/x/image/webp"
)

// signatureBytes is the most that http.DetectContentType reads.
const signatureBytes = 512

var (
	errUnsupportedType = newFileError("This file is not a JPEG, PNG or WebP image. Save it as one of these and try again.")
	errCorruptImage    = newFileError("This image is damaged or incomplete. Save it again, or choose another.")
)

var configDecoderByContentType = map[string]func(io.Reader) (image.Config, error){
	"image/jpeg": jpeg.DecodeConfig,
	"image/png":  png.DecodeConfig,
	"image/webp": webp.DecodeConfig,
}

type imageHeader struct {
	contentType string
	pixelCount  int64
}

// readImageHeader checks the real type and the pixel count of the file at path, without decoding it.
func readImageHeader(path string) (imageHeader, error) {
	file, err := os.Open(path)
	if err != nil {
		return imageHeader{}, err
	}
	defer file.Close()

	reader := bufio.NewReader(file)
	signature, _ := reader.Peek(signatureBytes) // A shorter file yields all its bytes, with io.EOF.
	contentType := http.DetectContentType(signature)
	decodeConfig, isSupported := configDecoderByContentType[contentType]
	if !isSupported {
		return imageHeader{}, errUnsupportedType
	}
	config, err := decodeConfig(reader)
	if err != nil || config.Width == 0 || config.Height == 0 {
		return imageHeader{}, errCorruptImage
	}
	if err := checkPixelCount(config.Width, config.Height); err != nil {
		return imageHeader{}, err
	}
	return imageHeader{contentType: contentType, pixelCount: int64(config.Width * config.Height)}, nil
}
