package apitest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
)

// FormPart is one part of a multipart request.
type FormPart struct {
	Name    string
	Content []byte
}

// UploadImage stores a blank PNG as server.Admin.
func (s *Server) UploadImage(kind api.MediaKind, widthPx, heightPx int) api.Media {
	s.t.Helper()
	var file bytes.Buffer
	require.NoError(s.t, png.Encode(&file, image.NewGray(image.Rect(0, 0, widthPx, heightPx))))
	return Decode[api.Media](s.Admin.UploadFile(kind, file.Bytes()))
}

// UploadFile sends file to POST /media.
func (c *Client) UploadFile(kind api.MediaKind, file []byte) *Response {
	c.server.t.Helper()
	return c.SendRequest(c.NewUploadRequest(FormPart{Name: "kind", Content: []byte(kind)}, FormPart{Name: "file", Content: file}))
}

// NewUploadRequest returns a POST /media request with parts in the given order.
func (c *Client) NewUploadRequest(parts ...FormPart) *http.Request {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, part := range parts {
		require.NoError(t, form.WriteField(part.Name, string(part.Content)))
	}
	require.NoError(t, form.Close())

	request := c.NewRequest(http.MethodPost, "/media", body.Bytes())
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}
