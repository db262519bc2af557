import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durationsMs, radii, spacing } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useModalVisibility } from './useModalVisibility';

const HANDLE_HEIGHT = 25;
const MAX_HEIGHT_RATIO = 0.85;

const CloseSheetContext = createContext<(onClosed: () => void) => void>(onClosed => onClosed());

interface SheetProps {
  visible: boolean;
  /** Called after the sheet has closed by a drag, the backdrop, Android Back or a `SheetAction`. */
  onClose: () => void;
  title?: string;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is as tall as its content and scrolls when the content does not fit. */
export function Sheet({ visible, ...sheetProps }: SheetProps) {
  return useModalVisibility(visible) ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ onClose, title, footer, children }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardHeight();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const pendingActionRef = useRef<() => void>(undefined);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  const height = Math.min(
    contentHeight + footerHeight + HANDLE_HEIGHT,
    (windowHeight - keyboardHeight) * MAX_HEIGHT_RATIO
  );

  // The library animates to a fixed `height`, so `open` runs again once the content is measured.
  useEffect(() => sheetRef.current?.open(), [height]);

  function closeSheet(onClosed: () => void) {
    pendingActionRef.current = onClosed;
    sheetRef.current?.close();
  }

  function handleClosed() {
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = undefined;
    onClose();
    pendingAction?.();
  }

  // iOS presents no picker or dialog until the sheet's modal is dismissed, which only it reports.
  const awaitsDismissal = Platform.OS === 'ios';
  return (
    <RawBottomSheet
      ref={sheetRef}
      height={height}
      draggable
      closeOnPressBack
      openDuration={isMotionReduced ? 0 : durationsMs.normal}
      closeDuration={isMotionReduced ? 0 : durationsMs.fast}
      onClose={awaitsDismissal ? undefined : handleClosed}
      customModalProps={{
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onDismiss: awaitsDismissal ? handleClosed : undefined,
      }}
      // The container's margin avoids the keyboard instead, on both platforms.
      customAvoidingViewProps={{ behavior: undefined }}
      customStyles={{
        wrapper: styles.backdrop,
        container: [styles.sheet, { marginBottom: keyboardHeight }],
        draggableIcon: styles.handle,
      }}
    >
      <CloseSheetContext value={closeSheet}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={footer ? undefined : bottomPadding}
          onContentSizeChange={(_width, measuredHeight) => setContentHeight(measuredHeight)}
        >
          {title ? (
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          ) : null}
          {children}
        </ScrollView>
        {footer ? (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={bottomPadding}
          >
            {footer}
          </View>
        ) : null}
      </CloseSheetContext>
    </RawBottomSheet>
  );
}

/** Returns a function that closes the enclosing sheet and then calls `onClosed`. */
export function useCloseSheet() {
  return useContext(CloseSheetContext);
}

interface SheetActionProps extends ListRowProps {
  onPress: () => void;
}

/** A row that closes its sheet and then calls `onPress`, since iOS presents one modal at a time. */
export function SheetAction({ onPress, ...rowProps }: SheetActionProps) {
  const closeSheet = useCloseSheet();
  return <ListRow {...rowProps} onPress={() => closeSheet(onPress)} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { backgroundColor: colors.border },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
