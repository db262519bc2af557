//go:build unix

package realtime

import "syscall"

// tryWrite returns how many bytes of data the kernel accepted without blocking. An error counts as
// none, and the blocking write that follows reports it.
func tryWrite(conn syscall.RawConn, data []byte) (byteCount int) {
	_ = conn.Write(func(descriptor uintptr) (isDone bool) {
		byteCount, _ = syscall.Write(int(descriptor), data)
		return true
	})
	return max(byteCount, 0)
}
