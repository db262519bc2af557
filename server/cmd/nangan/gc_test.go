package main

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestMemoryIsReleasedOnceAfterABurst(t *testing.T) {
	var policy releasePolicy

	require.False(t, policy.isReleaseDue(minReleaseBytes))
	require.True(t, policy.isReleaseDue(minReleaseBytes+1))
	require.False(t, policy.isReleaseDue(minReleaseBytes+2))
}

func TestMemoryIsNotReleasedUnderLoad(t *testing.T) {
	var policy releasePolicy

	for checkIndex := range uint64(100) {
		require.False(t, policy.isReleaseDue(checkIndex*(maxIdleBytes+1)))
	}
}
