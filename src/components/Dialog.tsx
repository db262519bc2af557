import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';

import { createThemedStyles, durationsMs, radii, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useModalVisibility } from './useModalVisibility';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Called for the backdrop and Android Back. */
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ visible, title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isVisible = useModalVisibility(visible);
  const keyboardHeight = useKeyboardHeight(isVisible);
  return (
    <Modal
      isVisible={isVisible}
      statusBarTranslucent
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationsMs.fast}
      animationOutTiming={durationsMs.fast}
      backdropTransitionInTiming={durationsMs.fast}
      backdropTransitionOutTiming={durationsMs.fast}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={[styles.modal, { paddingBottom: keyboardHeight }]}
    >
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.text}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: spacing.xl },
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  text: { gap: spacing.sm, marginBottom: spacing.md },
}));
