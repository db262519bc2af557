package attachment

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/storage"
)

func TestAFullMediaDiskIsReportedAsStorageFull(t *testing.T) {
	err := translateUploadError(fmt.Errorf("write thumbnail: %w", storage.ErrDiskFull))

	require.Equal(t, api.ErrorCodeStorageFull, apperror.GetCode(err))
}
