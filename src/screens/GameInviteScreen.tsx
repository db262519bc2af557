import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GameVariant } from '../api/types';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { FormLayout } from '../components/FormLayout';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { useFormSubmit } from '../components/useFormSubmit';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { getGameTitle } from '../games/boards/gameTexts';
import { useCreateGame } from '../games/data/useGame';
import { GameDrawing } from '../games/drawings/GameDrawing';
import { GameRules } from '../games/GameRules';
import { OpponentField } from '../games/OpponentField';
import type { RootScreenProps } from '../navigation/routes';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { useRoom } from '../rooms/useRooms';
import { useRoomTitle } from '../rooms/useRoomTitle';
import { spacing } from '../theme';

const DRAWING_SIZE = 88;
const CHECKERS_VARIANTS: GameVariant[] = ['thai', 'english'];

interface InviteValues {
  opponentId: string;
  variant: GameVariant;
}

export function GameInviteScreen({ navigation, route }: RootScreenProps<'GameInvite'>) {
  const { roomId, name } = route.params;
  const { t, i18n } = useTranslation();
  const peerId = useRoom(roomId).data?.peerId;
  const { openRoom } = useRoomNavigation();
  const creation = useCreateGame(roomId);
  const form = useForm<InviteValues>({
    defaultValues: {
      opponentId: peerId ?? '',
      variant: i18n.language === 'th' ? 'thai' : 'english',
    },
  });
  const { field: variantField } = useController({ control: form.control, name: 'variant' });
  const opponent = useController({
    control: form.control,
    name: 'opponentId',
    rules: { required: t('games.invite.opponentRequired') },
  });
  const variant = name === 'checkers' ? variantField.value : undefined;
  const { submit, isSubmitting, formError } = useFormSubmit(form, async ({ opponentId }) => {
    const card = await creation.mutateAsync({ name, variant, opponentId });
    if (navigation.isFocused()) openRoom(roomId, card.seq);
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('games.invite.title')}
        subtitle={useRoomTitle(roomId)}
        onBack={() => navigation.goBack()}
      />
      <ConnectionBanners />
      <FormLayout
        footer={
          <>
            <FieldError message={formError} />
            <Button label={t('games.invite.submit')} loading={isSubmitting} onPress={submit} />
          </>
        }
      >
        <View style={styles.summary}>
          <GameDrawing game={name} variant={variant} size={DRAWING_SIZE} />
          <View style={styles.titles}>
            <Text role="heading" variant="heading">
              {getGameTitle(name, variant, t)}
            </Text>
            <Text color="textMuted">{t(`games.taglines.${name}`)}</Text>
          </View>
        </View>
        {variant && (
          <SegmentedControl
            label={t('games.invite.variant')}
            options={CHECKERS_VARIANTS.map(value => ({
              value,
              title: t(`games.invite.variants.${value}`),
            }))}
            value={variant}
            onChange={variantField.onChange}
          />
        )}
        {!peerId && (
          <OpponentField
            roomId={roomId}
            value={opponent.field.value}
            error={opponent.fieldState.error?.message}
            onChange={opponent.field.onChange}
          />
        )}
        <Card style={styles.rules}>
          <Text role="heading" variant="secondary" weight="semiBold" color="accent">
            {t('games.rules')}
          </Text>
          <GameRules game={name} variant={variant} />
        </Card>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1 },
  rules: { gap: spacing.sm },
});
