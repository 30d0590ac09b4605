package media

import (
	"image"
	"image/color"

	"github.com/disintegration/imaging"
)

const (
	minVisibleAlpha = 64
	// minLightLuma is the luma from which a line is too faint to read on white.
	minLightLuma = 200
	// minDarkFraction tolerates a few dark pixels, such as a logo, in a light drawing.
	minDarkFraction = 0.005
)

var darkBackground = color.Gray{Y: 32}

// removeTransparency composites source over a background on which its content is legible.
func removeTransparency(source *image.NRGBA) *image.NRGBA {
	if source.Opaque() {
		return source
	}
	background := imaging.New(source.Rect.Dx(), source.Rect.Dy(), chooseBackground(source))
	return imaging.Overlay(background, source, image.Point{}, 1)
}

// chooseBackground returns white, unless source has only light content, as a drawing exported from
// the dark canvas of a CAD program has.
func chooseBackground(source *image.NRGBA) color.Color {
	visibleCount, darkCount := 0, 0
	for y := range source.Rect.Dy() {
		for x := range source.Rect.Dx() {
			pixel := source.NRGBAAt(x, y)
			if pixel.A < minVisibleAlpha {
				continue
			}
			visibleCount++
			if luma, _, _ := color.RGBToYCbCr(pixel.R, pixel.G, pixel.B); luma < minLightLuma {
				darkCount++
			}
		}
	}
	if float64(darkCount) < minDarkFraction*float64(visibleCount) {
		return darkBackground
	}
	return color.White
}
