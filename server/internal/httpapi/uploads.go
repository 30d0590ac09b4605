package httpapi

import (
	"errors"
	"net/http"
	"time"

	"hasp/server/internal/media"
)

const (
	// maxUploadBodyBytes leaves 1 MB for the form's other parts and boundaries.
	maxUploadBodyBytes = media.MaxFileBytes + 1<<20
	// uploadTimeout fits media.MaxFileBytes at 20 kB/s.
	uploadTimeout = 30 * time.Minute
)

func isUpload(r *http.Request) bool {
	return r.URL.Path == "/media"
}

func isNotUpload(r *http.Request) bool {
	return !isUpload(r)
}

// applyUploadLimits replaces the body limit and the server's timeouts with those of an upload.
func applyUploadLimits(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		controller, deadline := http.NewResponseController(w), time.Now().Add(uploadTimeout)
		if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
			writeError(w, r, err)
			return
		}
		r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
		next.ServeHTTP(w, r)
	})
}
