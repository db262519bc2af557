package storage

import (
	"io"
)

// CopyObject copies the object key and its derivedVariants from the store in sourceDirectory, which
// another process may be serving. It returns ErrNotFound or ErrHashMismatch for a missing or
// damaged source.
func (s *Store) CopyObject(sourceDirectory string, key Key, derivedVariants []Variant) error {
	source := &Store{rootDirectory: sourceDirectory}
	original, err := source.Open(key, Original)
	if err != nil {
		return err
	}
	defer func() { _ = original.Close() }()
	staged, err := s.Stage(original, key, original.Size())
	if err != nil {
		return err
	}
	defer staged.Discard()
	for _, variant := range derivedVariants {
		if err := staged.AddDerived(variant, func(output io.Writer) error { return source.copyFile(output, key, variant) }); err != nil {
			return err
		}
	}
	return staged.Commit()
}

func (s *Store) copyFile(output io.Writer, key Key, variant Variant) error {
	file, err := s.Open(key, variant)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	_, err = io.Copy(output, file)
	return err
}
