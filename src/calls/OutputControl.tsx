import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Headphones from 'lucide-react-native/icons/headphones';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../components/OptionSheet';
import type { AudioRoute, AudioRoutes } from '../native/callAudio';
import { useNativeModules } from '../native/NativeModulesContext';
import { CallControl } from './CallControl';

const routeIcons: Record<AudioRoute, LucideIcon> = {
  earpiece: Smartphone,
  speaker: Volume2,
  headset: Headphones,
  bluetooth: Bluetooth,
};

/** A speaker switch or, with a headset, a choice of routes. One route needs no control. */
export function OutputControl({ routes: { available, selected } }: { routes: AudioRoutes }) {
  const { t } = useTranslation();
  const { callAudio } = useNativeModules();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (available.length < 2) return null;
  if (available.every(route => route === 'earpiece' || route === 'speaker')) {
    return (
      <CallControl
        icon={Volume2}
        label={t('calls.routes.speaker')}
        checked={selected === 'speaker'}
        onPress={() => callAudio.selectRoute(selected === 'speaker' ? 'earpiece' : 'speaker')}
      />
    );
  }
  return (
    <>
      <CallControl
        icon={routeIcons[selected]}
        label={t(`calls.routes.${selected}`)}
        variant={selected === 'earpiece' ? 'neutral' : 'selected'}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t('calls.routes.title')}
        options={available.map(value => ({
          value,
          title: t(`calls.routes.${value}`),
          icon: routeIcons[value],
        }))}
        value={selected}
        onChange={route => callAudio.selectRoute(route)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
