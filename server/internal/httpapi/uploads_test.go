package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

type timeoutRecorder struct {
	http.ResponseWriter
	readTimeout, writeTimeout time.Duration
}

func (r *timeoutRecorder) SetReadDeadline(deadline time.Time) error {
	r.readTimeout = time.Until(deadline)
	return nil
}

func (r *timeoutRecorder) SetWriteDeadline(deadline time.Time) error {
	r.writeTimeout = time.Until(deadline)
	return nil
}

func TestUploadExtendsServerTimeouts(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		recorder := &timeoutRecorder{ResponseWriter: httptest.NewRecorder()}
		request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/media", nil)

		applyUploadLimits(http.NotFoundHandler()).ServeHTTP(recorder, request)

		assert.Equal(t, 30*time.Minute, recorder.readTimeout)
		assert.Equal(t, 30*time.Minute, recorder.writeTimeout)
	})
}
