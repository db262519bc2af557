import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { LIMITS } from '../api/limits';
import type { Profile } from '../api/types';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Checkbox } from '../components/Checkbox';
import { FieldError } from '../components/FieldError';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { ContactList } from '../contacts/ContactList';
import { createThemedStyles, spacing } from '../theme';
import { PersonRow } from '../users/PersonRow';
import { SelectedMembers } from './SelectedMembers';

interface MemberPickerProps {
  title: string;
  /** The group's present members, including the current user. */
  memberIds: string[];
  submitLabel: string;
  /** Allows an empty selection, and labels the button while it is empty. */
  skipLabel?: string;
  isSubmitting?: boolean;
  errorMessage?: string;
  onSubmit: (selectedIds: string[]) => void;
}

/** Fills a `Screen` with a selection of contacts that is limited to the group's free capacity. */
export function MemberPicker({
  title,
  memberIds,
  submitLabel,
  skipLabel,
  isSubmitting,
  errorMessage,
  onSubmit,
}: MemberPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const capacity = LIMITS.groupMaxMembers - memberIds.length;
  const isFull = selectedIds.length >= capacity;
  const isSkipping = selectedIds.length === 0 && skipLabel !== undefined;

  function toggleSelection(userId: string) {
    setSelectedIds(ids =>
      ids.includes(userId) ? ids.filter(id => id !== userId) : [...ids, userId]
    );
  }

  function renderContact({ id }: Profile) {
    const isMember = memberIds.includes(id);
    const isSelected = selectedIds.includes(id);
    return (
      <PersonRow
        userId={id}
        role="checkbox"
        subtitle={isMember ? t('groups.picker.alreadyMember') : undefined}
        checked={isMember || isSelected}
        disabled={isMember || (isFull && !isSelected)}
        trailing={<Checkbox checked={isMember || isSelected} />}
        onPress={() => toggleSelection(id)}
      />
    );
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.picker}>
      <ScreenHeader
        title={title}
        subtitle={t('groups.picker.selectedCount', { count: selectedIds.length, limit: capacity })}
        onBack={navigation.goBack}
      />
      <ConnectionBanners />
      {isFull && (
        <Banner
          icon={UsersRound}
          message={t('groups.picker.full', { limit: LIMITS.groupMaxMembers })}
        />
      )}
      <ContactList trailingIds={memberIds} renderContact={renderContact} />
      <View style={styles.footer}>
        {selectedIds.length > 0 && (
          <SelectedMembers userIds={selectedIds} onDeselect={toggleSelection} />
        )}
        <FieldError message={errorMessage} />
        <Button
          variant={isSkipping ? 'secondary' : 'primary'}
          label={isSkipping ? skipLabel : submitLabel}
          disabled={selectedIds.length === 0 && !isSkipping}
          loading={isSubmitting}
          onPress={() => onSubmit(selectedIds)}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
