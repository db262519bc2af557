package storage

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
)

// Staged is a verified upload that Open and ListKeys do not see yet.
// It is not safe for concurrent use.
type Staged struct {
	store *Store
	key   Key
	size  int64
	files map[Variant]*os.File
}

// Stage copies source into a temporary file, in constant memory, and verifies its digest.
// It returns ErrTooLarge, ErrIncomplete (source returned an error), ErrHashMismatch or
// ErrDiskFull. A truncated source that ends with a plain io.EOF gives ErrHashMismatch.
// After a success, the caller defers Discard.
func (s *Store) Stage(source io.Reader, expectedKey Key, maxBytes int64) (*Staged, error) {
	if err := expectedKey.validate(); err != nil {
		return nil, err
	}
	staged := &Staged{store: s, key: expectedKey, files: map[Variant]*os.File{}}
	err := staged.writeFile(Original, func(output io.Writer) error {
		digest := sha256.New()
		size, err := io.Copy(io.MultiWriter(output, digest), io.LimitReader(uploadReader{source}, maxBytes+1))
		if err != nil {
			return err
		}
		if size > maxBytes {
			return fmt.Errorf("%w: maxBytes is %d", ErrTooLarge, maxBytes)
		}
		if actualKey := Key(hex.EncodeToString(digest.Sum(nil))); actualKey != expectedKey {
			return fmt.Errorf("%w: expected %s, actual %s", ErrHashMismatch, expectedKey, actualKey)
		}
		staged.size = size
		return nil
	})
	if err != nil {
		return nil, err
	}
	return staged, nil
}

// Content returns a new reader of the upload, valid until Commit or Discard.
func (s *Staged) Content() *io.SectionReader {
	return io.NewSectionReader(s.files[Original], 0, s.size)
}

// AddDerived stages what write produces as the Thumbnail or Sanitized variant.
// It returns ErrDiskFull or the error of write.
func (s *Staged) AddDerived(variant Variant, write func(io.Writer) error) error {
	if _, err := s.store.resolvePath(s.key, variant); err != nil {
		return err
	}
	if s.files[variant] != nil {
		return fmt.Errorf("variant %q is already staged", variant)
	}
	return s.writeFile(variant, write)
}

// Commit durably publishes the object and its derived files. Content that is already stored
// is replaced atomically by its identical copy. A failure never leaves a truncated file; it
// can leave an object without its derived files, which ListKeys reports and Remove deletes.
func (s *Staged) Commit() error {
	for _, variant := range []Variant{Original, Sanitized, Thumbnail} {
		file := s.files[variant]
		if file == nil {
			continue
		}
		path, err := s.store.resolvePath(s.key, variant)
		if err != nil {
			return err
		}
		if err := os.Rename(file.Name(), path); err != nil {
			return classifyWriteError(err)
		}
		delete(s.files, variant)
		if err := errors.Join(file.Close(), SyncDirectory(filepath.Dir(path))); err != nil {
			return classifyWriteError(err)
		}
	}
	return nil
}

// Discard deletes the files that are not committed. It does nothing after a successful Commit.
func (s *Staged) Discard() {
	for variant, file := range s.files {
		removeTemporaryFile(file)
		delete(s.files, variant)
	}
}

func (s *Staged) writeFile(variant Variant, write func(io.Writer) error) error {
	file, err := os.CreateTemp(filepath.Join(s.store.rootDirectory, temporaryDirectory), "")
	if err != nil {
		return classifyWriteError(err)
	}
	if err = write(s.store.wrapWriter(file)); err == nil {
		err = file.Sync()
	}
	if err != nil {
		removeTemporaryFile(file)
		return classifyWriteError(err)
	}
	s.files[variant] = file
	return nil
}

// removeTemporaryFile ignores errors, because New deletes whatever remains.
func removeTemporaryFile(file *os.File) {
	_ = file.Close()
	_ = os.Remove(file.Name())
}

// SyncDirectory makes the creations and renames in the directory at path durable.
func SyncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// uploadReader marks read errors with ErrIncomplete, to distinguish them from write errors.
type uploadReader struct{ source io.Reader }

func (r uploadReader) Read(buffer []byte) (int, error) {
	count, err := r.source.Read(buffer)
	if err != nil && err != io.EOF { //nolint:errorlint // io.Reader ends a stream with the bare io.EOF only.
		err = fmt.Errorf("%w: %w", ErrIncomplete, err)
	}
	return count, err
}
