package media

import (
	"image"
	"io"

	"github.com/disintegration/imaging"

	"hasp/server/api"
)

// jpegQuality keeps the thin lines and small text of a plan sharp.
const jpegQuality = 88

// writeRenditions decodes the original in directory, writes its renditions beside it, and returns
// its size after the EXIF orientation is applied.
func writeRenditions(directory string, kind api.MediaKind) (image.Point, error) {
	original, err := imaging.Open(getFilePath(directory, api.MediaRenditionOriginal), imaging.AutoOrientation(true))
	if err != nil {
		return image.Point{}, errCorruptImage
	}
	size := original.Bounds().Size()
	if err := checkAspectRatio(kind, size.X, size.Y); err != nil {
		return image.Point{}, err
	}

	display := removeTransparency(resizeForDisplay(original, kind))
	if err := writeJPEG(getFilePath(directory, api.MediaRenditionDisplay), display); err != nil {
		return image.Point{}, err
	}
	thumbnail := imaging.Fit(display, thumbnailSidePx, thumbnailSidePx, imaging.Linear)
	return size, writeJPEG(getFilePath(directory, api.MediaRenditionThumbnail), thumbnail)
}

// resizeForDisplay makes a panorama exactly 2:1, and keeps the aspect ratio of any other kind.
func resizeForDisplay(original image.Image, kind api.MediaKind) *image.NRGBA {
	maxSidePx := limitsByKind[kind].displaySidePx
	if kind == api.MediaKindPanorama {
		heightPx := min(original.Bounds().Dx(), maxSidePx) / 2
		return imaging.Resize(original, 2*heightPx, heightPx, imaging.CatmullRom)
	}
	return imaging.Fit(original, maxSidePx, maxSidePx, imaging.CatmullRom)
}

func writeJPEG(path string, rendition image.Image) error {
	return createFile(path, func(file io.Writer) error {
		return imaging.Encode(file, rendition, imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	})
}
