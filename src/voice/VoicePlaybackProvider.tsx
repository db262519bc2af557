import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import { useNativeModules } from '../native/NativeModulesContext';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';
import { useIsInCall } from './useIsInCall';

const PlaybackContext = createContext<PlaybackStore | undefined>(undefined);

interface VoicePlaybackProviderProps {
  children: ReactNode;
}

/** Playback stops when the screen loses the focus or a call starts. */
export function VoicePlaybackProvider({ children }: VoicePlaybackProviderProps) {
  const { voicePlayer } = useNativeModules();
  const [store] = useState(() => createPlaybackStore(voicePlayer));
  const isFocused = useIsFocused();
  const isInCall = useIsInCall();
  useEffect(() => (isFocused && !isInCall ? store.stop : undefined), [store, isFocused, isInCall]);
  return <PlaybackContext value={store}>{children}</PlaybackContext>;
}

export function usePlaybackStore(): PlaybackStore {
  const store = useContext(PlaybackContext);
  if (!store) throw new Error('usePlaybackStore requires a VoicePlaybackProvider');
  return store;
}
