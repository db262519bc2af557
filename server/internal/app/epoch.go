package app

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// epochFileName is the file that identifies one history of the change logs. A backup omits it, so
// each restore starts a new epoch, even of the same backup.
const epochFileName = "epoch"

// loadEpoch returns the data directory's epoch, and stores a random one when there is none. The file
// is not synced: losing it only makes clients fetch their data again.
func loadEpoch(dataDirectory string) (string, error) {
	path := filepath.Join(dataDirectory, epochFileName)
	stored, err := os.ReadFile(path)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return "", fmt.Errorf("read epoch: %w", err)
	}
	if len(stored) > 0 {
		return string(stored), nil
	}
	epoch := rand.Text()
	if err := os.WriteFile(path, []byte(epoch), 0o600); err != nil {
		return "", fmt.Errorf("store epoch: %w", err)
	}
	return epoch, nil
}
