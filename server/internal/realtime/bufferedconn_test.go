package realtime

import (
	"bytes"
	"io"
	"log/slog"
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

// openBufferedConn returns a connection with a small kernel buffer, and its peer.
func openBufferedConn(t *testing.T) (*bufferedConn, net.Conn) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	peer, err := net.Dial("tcp", listener.Addr().String())
	require.NoError(t, err)
	accepted, err := listener.AcceptTCP()
	require.NoError(t, err)
	t.Cleanup(func() { _, _, _ = listener.Close(), accepted.Close(), peer.Close() })
	require.NoError(t, accepted.SetWriteBuffer(64<<10))
	rawConn, err := accepted.SyscallConn()
	require.NoError(t, err)
	return &bufferedConn{Conn: accepted, rawConn: rawConn, logger: slog.New(slog.DiscardHandler)}, peer
}

func TestPeerThatResumesReadingReceivesTheBacklogInOrder(t *testing.T) {
	conn, peer := openBufferedConn(t)
	var expected []byte
	for index := range byte(200) {
		chunk := bytes.Repeat([]byte{index}, 10_000)
		_, err := conn.Write(chunk)
		require.NoError(t, err)
		expected = append(expected, chunk...)
	}

	received, err := io.ReadAll(io.LimitReader(peer, int64(len(expected))))

	require.NoError(t, err)
	require.True(t, bytes.Equal(expected, received))
}

func TestWriteAboveTheBacklogLimitFails(t *testing.T) {
	conn, _ := openBufferedConn(t)

	_, err := conn.Write(make([]byte, maxBacklogBytes+1))

	require.ErrorIs(t, err, errBacklogExceeded)
}
