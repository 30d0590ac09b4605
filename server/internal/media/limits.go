package media

import (
	"fmt"

	"hasp/server/api"
	"hasp/server/internal/apperror"
)

const (
	// MaxFileBytes is the highest maxBytes of any kind.
	MaxFileBytes = 30 << 20
	// maxPixelCount admits the 72 megapixels of current 360° cameras.
	maxPixelCount = 80_000_000
	// maxConcurrentPixelCount bounds the images that are decoded together. A larger one is decoded alone.
	maxConcurrentPixelCount = 8_000_000

	minPanoramaAspectRatio = 1.9
	maxPanoramaAspectRatio = 2.1

	thumbnailSidePx = 480
	// maxTextureSidePx is a texture size that the GPU of every supported phone accepts.
	maxTextureSidePx = 4096
)

type kindLimits struct {
	maxBytes int64
	// displaySidePx bounds both sides of the display rendition.
	displaySidePx int
}

var limitsByKind = map[api.MediaKind]kindLimits{
	api.MediaKindPhoto:    {maxBytes: 10 << 20, displaySidePx: 1600},
	api.MediaKindDocument: {maxBytes: 10 << 20, displaySidePx: 2400},
	api.MediaKindPlan:     {maxBytes: MaxFileBytes, displaySidePx: maxTextureSidePx},
	api.MediaKindPanorama: {maxBytes: MaxFileBytes, displaySidePx: maxTextureSidePx},
}

// checkByteCount applies MaxFileBytes while kind is still unknown.
func checkByteCount(kind api.MediaKind, byteCount int64) error {
	maxBytes := int64(MaxFileBytes)
	if limits, isKnown := limitsByKind[kind]; isKnown {
		maxBytes = limits.maxBytes
	}
	if byteCount > maxBytes {
		return newTooLargeError(maxBytes)
	}
	return nil
}

func newTooLargeError(maxBytes int64) error {
	return apperror.NewTooLarge(fmt.Sprintf("This image is too large. The limit is %d MB.", maxBytes>>20))
}

func checkPixelCount(widthPx, heightPx int) error {
	if widthPx*heightPx > maxPixelCount {
		return newFileError(fmt.Sprintf(
			"This image is %d × %d pixels. The limit is %d megapixels.", widthPx, heightPx, maxPixelCount/1_000_000,
		))
	}
	return nil
}

func checkAspectRatio(kind api.MediaKind, widthPx, heightPx int) error {
	aspectRatio := float64(widthPx) / float64(heightPx)
	if kind == api.MediaKindPanorama && (aspectRatio < minPanoramaAspectRatio || aspectRatio > maxPanoramaAspectRatio) {
		return newFileError(fmt.Sprintf(
			"A 360° image is twice as wide as it is tall, but this one is %d × %d pixels. Export it from the camera’s app as a 360° photo.",
			widthPx, heightPx,
		))
	}
	return nil
}

func newFileError(reason string) error {
	return apperror.NewInvalidField("file", reason)
}
