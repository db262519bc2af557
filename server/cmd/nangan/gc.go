package main

import (
	"os"
	"runtime/debug"
)

// defaultGCPercent trades memory for CPU time. At Go's default of 100, the small live heap is
// collected many times a second under load.
const defaultGCPercent = 400

// configureGC applies defaultGCPercent unless GOGC is set. Call it after startup, whose garbage it
// returns to the operating system.
func configureGC() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	debug.FreeOSMemory()
}
