import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import type { ListRowProps } from './ListRow';
import { Sheet, SheetAction } from './Sheet';

interface Option<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: Value;
}

export interface OptionSheetProps<Value extends string> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** A sheet for choosing one of `options`. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <SheetAction
          {...rowProps}
          key={optionValue}
          role="radio"
          checked={optionValue === value}
          trailing={optionValue === value && <Icon icon={Check} color="accent" />}
          onPress={() => onChange(optionValue)}
        />
      ))}
      {footer}
    </Sheet>
  );
}
