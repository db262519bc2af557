package realtime

import (
	"slices"
	"sync"
)

// registry indexes authenticated connections by user and by device.
type registry struct {
	mutex    sync.RWMutex
	byUser   connectionIndex
	byDevice connectionIndex
	// handshakes maps each connection that is authenticating to the devices revoked since it
	// began. Its token may have been read before the revocation was committed.
	handshakes map[*connection][]string
}

func newRegistry() *registry {
	return &registry{
		byUser:     connectionIndex{},
		byDevice:   connectionIndex{},
		handshakes: map[*connection][]string{},
	}
}

func (r *registry) beginHandshake(c *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.handshakes[c] = nil
}

func (r *registry) endHandshake(c *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.handshakes, c)
}

// add registers c. It returns false if c closed or its device was revoked during the handshake.
func (r *registry) add(c *connection, identity Identity) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if c.ctx.Err() != nil || slices.Contains(r.handshakes[c], identity.DeviceID) {
		return false
	}
	c.identity = identity
	r.byUser[identity.UserID] = append(r.byUser[identity.UserID], c)
	r.byDevice[identity.DeviceID] = append(r.byDevice[identity.DeviceID], c)
	return true
}

// remove unregisters c if it is registered.
func (r *registry) remove(c *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.byUser.remove(c.identity.UserID, c)
	r.byDevice.remove(c.identity.DeviceID, c)
}

// revokeDevice fails the handshakes in progress for deviceID and returns its connections.
func (r *registry) revokeDevice(deviceID string) []*connection {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for c, revokedDeviceIDs := range r.handshakes {
		r.handshakes[c] = append(revokedDeviceIDs, deviceID)
	}
	return slices.Clone(r.byDevice[deviceID])
}

func (r *registry) findByUsers(userIDs []string) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	connections := make([]*connection, 0, len(userIDs))
	for _, userID := range userIDs {
		connections = append(connections, r.byUser[userID]...)
	}
	return connections
}

func (r *registry) findByDevice(deviceID string) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Clone(r.byDevice[deviceID])
}

func (r *registry) countDevices() int {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.byDevice)
}

type connectionIndex map[string][]*connection

func (index connectionIndex) remove(key string, c *connection) {
	index[key] = slices.DeleteFunc(index[key], func(other *connection) bool { return other == c })
	if len(index[key]) == 0 {
		delete(index, key)
	}
}
