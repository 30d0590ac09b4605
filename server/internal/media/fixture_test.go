package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io/fs"
	"os"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// buildImage returns an image whose left half is leftColor and whose right half is rightColor.
func buildImage(widthPx, heightPx int, leftColor, rightColor color.Color) image.Image {
	return imaging.Paste(imaging.New(widthPx, heightPx, rightColor), imaging.New(widthPx/2, heightPx, leftColor), image.Point{})
}

func encodePNG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, source))
	return file.Bytes()
}

func encodeJPEG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, source, nil))
	return file.Bytes()
}

func buildJPEG(t testing.TB, widthPx, heightPx int) []byte {
	t.Helper()
	return encodeJPEG(t, image.NewGray(image.Rect(0, 0, widthPx, heightPx)))
}

// buildPaddedJPEG returns a 2:1 image of byteCount bytes. Decoders ignore the trailing zeros.
func buildPaddedJPEG(t testing.TB, byteCount int) []byte {
	t.Helper()
	file := make([]byte, byteCount)
	copy(file, buildJPEG(t, 40, 20))
	return file
}

// addOrientation inserts an EXIF segment with one Orientation entry after the JPEG's start marker.
func addOrientation(file []byte, orientation byte) []byte {
	const segmentStart = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00"
	return slices.Concat(file[:2], []byte(segmentStart), []byte{orientation}, make([]byte, 6), file[2:])
}

// buildPNGHeader returns a one-pixel PNG whose header declares another size.
func buildPNGHeader(t testing.TB, widthPx, heightPx uint32) []byte {
	t.Helper()
	file := encodePNG(t, image.NewGray(image.Rect(0, 0, 1, 1)))
	binary.BigEndian.PutUint32(file[16:], widthPx)
	binary.BigEndian.PutUint32(file[20:], heightPx)
	binary.BigEndian.PutUint32(file[29:], crc32.ChecksumIEEE(file[12:29]))
	return file
}

func downloadRendition(t testing.TB, server *apitest.Server, upload api.Media, rendition string) image.Image {
	t.Helper()
	response := server.Admin.Get(upload.URL + "?rendition=" + rendition)
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return decoded
}

func getLuma(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

// listStoredPaths returns everything in the media directory below its first level.
func listStoredPaths(t testing.TB, server *apitest.Server) []string {
	t.Helper()
	paths, err := fs.Glob(os.DirFS(server.MediaDirectory), "*/*")
	require.NoError(t, err)
	return paths
}

func postPointWithPhoto(server *apitest.Server, equipment api.Equipment, photoURL string) *apitest.Response {
	return server.Admin.Post("/energy-points", apitest.Object{
		"equipmentId": equipment.ID, "code": "Q-101", "energyType": "electrical", "device": "Breaker", "method": "Rack out",
		"photoUrl": photoURL,
	})
}

func createPump(server *apitest.Server) api.Equipment {
	return server.CreateEquipment(server.CreateSite("Riverside Mill"), "P-101")
}

func postTrainingWithDocument(server *apitest.Server, owner *apitest.Client, documentURL string) *apitest.Response {
	qualificationType := apitest.Decode[api.QualificationType](server.Admin.Post("/qualification-types", apitest.Object{
		"name": "Electrical isolation", "energyTypes": []string{"electrical"}, "validityDays": 365,
	}))
	return server.Admin.Post("/users/"+owner.User.ID.String()+"/trainings", apitest.Object{
		"qualificationTypeId": qualificationType.ID, "issuedAt": "2027-01-01", "documentUrl": documentURL,
	})
}
