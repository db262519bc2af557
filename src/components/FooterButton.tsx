import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';

/** A screen's main action, placed below its scrolling content. */
export function FooterButton(props: Omit<ComponentProps<typeof Button>, 'style'>) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { margin: spacing.lg, marginTop: spacing.sm },
});
