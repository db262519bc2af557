// Package storage keeps uploaded content on disk, one object per SHA-256 digest.
//
// An upload is staged, inspected by the caller and then committed:
//
//	staged, err := store.Stage(body, expectedKey, maxBytes)
//	...
//	defer staged.Discard()
//	...
//	err = staged.Commit()
//
// A Store is safe for concurrent use but counts no references: the caller must serialize
// "commit, then add a reference" with "find no reference, then Remove" for the same key.
package storage

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"
)

// Errors to test for with errors.Is. None of them leaves a partial file.
var (
	ErrInvalidKey   = errors.New("key is not a hexadecimal SHA-256 digest")
	ErrIncomplete   = errors.New("stream ended before its last byte")
	ErrTooLarge     = errors.New("stream exceeds maxBytes")
	ErrHashMismatch = errors.New("SHA-256 digest differs from the expected key")
	ErrDiskFull     = errors.New("no disk space left")
	ErrNotFound     = errors.New("file not found")
)

const (
	objectDirectory    = "objects"
	derivedDirectory   = "derived"
	temporaryDirectory = "tmp"
)

// Store owns one directory tree, which must be on a single file system.
type Store struct {
	rootDirectory string
	// wrapWriter lets tests inject write errors.
	wrapWriter func(io.Writer) io.Writer
}

// New creates the tree under rootDirectory and deletes the temporary files of an earlier
// process. Call it once, at server start: it would also delete uploads in progress.
func New(rootDirectory string) (*Store, error) {
	if err := os.RemoveAll(filepath.Join(rootDirectory, temporaryDirectory)); err != nil {
		return nil, fmt.Errorf("delete abandoned temporary files: %w", err)
	}
	for _, name := range []string{objectDirectory, derivedDirectory, temporaryDirectory} {
		if err := os.MkdirAll(filepath.Join(rootDirectory, name), 0o700); err != nil {
			return nil, fmt.Errorf("create storage directory: %w", err)
		}
	}
	return &Store{rootDirectory: rootDirectory, wrapWriter: func(w io.Writer) io.Writer { return w }}, nil
}

// File is an open object or derived file. It stays readable after Remove.
type File struct {
	// SectionReader provides Size, ReadAt and Seek for ranged reading.
	*io.SectionReader
	io.Closer
}

// Open opens one variant of an object, or returns ErrNotFound. The caller closes the file.
func (s *Store) Open(key Key, variant Variant) (*File, error) {
	path, err := s.resolvePath(key, variant)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("%w: %s of %s", ErrNotFound, variant, key)
	}
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return &File{SectionReader: io.NewSectionReader(file, 0, info.Size()), Closer: file}, nil
}

// Remove deletes an object and its derived files. A missing object is not an error.
func (s *Store) Remove(key Key) error {
	// The original goes last, so that ListKeys still reports an interrupted removal.
	for _, variant := range []Variant{Thumbnail, Sanitized, Original} {
		path, err := s.resolvePath(key, variant)
		if err != nil {
			return err
		}
		if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// ListKeys returns the key of every committed object, in ascending order.
func (s *Store) ListKeys() ([]Key, error) {
	entries, err := os.ReadDir(filepath.Join(s.rootDirectory, objectDirectory))
	if err != nil {
		return nil, err
	}
	keys := make([]Key, 0, len(entries))
	for _, entry := range entries {
		if key := Key(entry.Name()); key.validate() == nil {
			keys = append(keys, key)
		}
	}
	return keys, nil
}

func (s *Store) resolvePath(key Key, variant Variant) (string, error) {
	if err := key.validate(); err != nil {
		return "", err
	}
	switch variant {
	case Original:
		return filepath.Join(s.rootDirectory, objectDirectory, string(key)), nil
	case Thumbnail, Sanitized:
		return filepath.Join(s.rootDirectory, derivedDirectory, string(key)+"."+string(variant)), nil
	default:
		return "", fmt.Errorf("unknown variant %q", variant)
	}
}

// classifyWriteError adds ErrDiskFull to an error caused by a full disk or an exhausted quota.
func classifyWriteError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return fmt.Errorf("%w: %w", ErrDiskFull, err)
	}
	return err
}
