//go:build !unix

package realtime

import "syscall"

// tryWrite accepts nothing, because only Unix has non-blocking writes.
func tryWrite(syscall.RawConn, []byte) int {
	return 0
}
