import type { UseMutationResult } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { ApiError } from '../api/errors';
import { Icon } from '../components/Icon';
import { Sheet, SheetAction } from '../components/Sheet';
import { useErrorToast } from '../components/useErrorToast';
import type { PickedFile } from '../native/mediaPicker';
import { createThemedStyles, opacities, radii, sizes, useTheme } from '../theme';
import { PhotoSourceActions } from './PhotoSourceActions';
import { useMediaPicker } from './useMediaPicker';

interface EditablePhotoProps {
  label: string;
  hasPhoto: boolean;
  /** Sets the photo, or removes it when given null. */
  mutation: UseMutationResult<unknown, ApiError, PickedFile | null>;
  /** The avatar. */
  children: ReactNode;
}

/** An avatar with a camera badge, which opens the actions that replace or remove its photo. */
export function EditablePhoto({ label, hasPhoto, mutation, children }: EditablePhotoProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { pickMedia, permissionDialog } = useMediaPicker({
    maxCount: 1,
    allowsVideos: false,
    onPicked: ([photo]) => photo && savePhoto(photo),
  });

  function savePhoto(photo: PickedFile | null) {
    mutation.mutateAsync(photo).catch(showError);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={mutation.isPending}
        disabled={mutation.isPending}
        onPress={() => setIsSheetVisible(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
        <View style={styles.badge}>
          {mutation.isPending ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon icon={Camera} color="onAccent" size={sizes.smallIcon} />
          )}
        </View>
      </Pressable>
      <Sheet visible={isSheetVisible} title={label} onClose={() => setIsSheetVisible(false)}>
        <PhotoSourceActions onPick={pickMedia} />
        {hasPhoto && (
          <SheetAction
            destructive
            icon={Trash}
            title={t('media.photo.remove')}
            onPress={() => savePhoto(null)}
          />
        )}
      </Sheet>
      {permissionDialog}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { opacity: opacities.pressed },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
