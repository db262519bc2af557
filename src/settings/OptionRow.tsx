import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { ListRow } from '../components/ListRow';
import { OptionSheet, type OptionSheetProps } from '../components/OptionSheet';

interface OptionRowProps<Value extends string> extends Pick<
  OptionSheetProps<Value>,
  'title' | 'options' | 'value' | 'onChange'
> {
  icon: LucideIcon;
}

/** A setting that shows its current value and opens a sheet of the alternatives. */
export function OptionRow<Value extends string>({ icon, ...sheetProps }: OptionRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.title}
        chevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
