import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import { CallBar } from './CallBar';
import { callClosed } from './callSlice';

/** A call that ended normally needs no action, so its outcome shows only this long. */
const ENDED_DISPLAY_MS = 2000;

/** Wraps the navigator. It opens the call screen, and puts the minimised call above all others. */
export function CallLayout({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isMinimized = useAppSelector(state => state.call.current?.isMinimized);
  const hasEndedNormally = useAppSelector(state => state.call.current?.outcome === 'ended');
  const contentInsets = useMemo(
    () => (isMinimized ? { ...insets, top: 0 } : insets),
    [insets, isMinimized]
  );

  useEffect(() => {
    if (isMinimized === false) {
      Keyboard.dismiss();
      navigation.navigate('Call', undefined, { pop: true });
    }
  }, [isMinimized, navigation]);

  useEffect(() => {
    if (!hasEndedNormally) return undefined;
    const timer = setTimeout(() => dispatch(callClosed()), ENDED_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, hasEndedNormally]);

  return (
    <View style={styles.layout}>
      <CallBar />
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
