import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Leaves a screen that prevents its own removal; the caller disables its guard on `isExiting`.
 * `exitScreen` runs `navigate` after that render, once no other screen, such as a call, is on top.
 */
export function useGuardedExit() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [exit, setExit] = useState<{ navigate: () => void }>();

  useEffect(() => {
    if (isFocused) exit?.navigate();
  }, [exit, isFocused]);

  function exitScreen(navigate: () => void = () => navigation.goBack()) {
    setExit({ navigate });
  }
  return { isExiting: exit !== undefined, exitScreen };
}
