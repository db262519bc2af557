import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { spacing } from '../theme';

/** A screen's main action, placed below its scrolling content. */
export function FooterButton(props: Omit<ComponentProps<typeof Button>, 'style'>) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { margin: spacing.lg, marginTop: spacing.sm },
});
