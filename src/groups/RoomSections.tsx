import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Room } from '../api/types';
import { SegmentedControl } from '../components/SegmentedControl';
import { RoomFiles } from '../media/library/RoomFiles';
import { RoomLinks } from '../media/library/RoomLinks';
import { RoomVisuals } from '../media/library/RoomVisuals';
import { spacing } from '../theme';
import { RoomDetails } from './RoomDetails';

const SECTIONS = ['details', 'visual', 'files', 'links'] as const;

interface RoomSectionsProps {
  room: Room;
}

/** The tabs of Room Info. */
export function RoomSections({ room }: RoomSectionsProps) {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('details');
  return (
    <>
      <SegmentedControl
        label={t('media.library.label')}
        options={SECTIONS.map(value => ({ value, title: t(`media.library.sections.${value}`) }))}
        value={section}
        onChange={setSection}
        style={styles.tabs}
      />
      {section === 'details' && <RoomDetails room={room} />}
      {section === 'visual' && <RoomVisuals roomId={room.id} />}
      {section === 'files' && <RoomFiles roomId={room.id} />}
      {section === 'links' && <RoomLinks roomId={room.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
