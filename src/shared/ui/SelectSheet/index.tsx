import type { ReactElement } from 'react';
import { isLongList, OptionList, type SelectOption } from '../OptionList';
import { Sheet, type SheetControlProps } from '../Sheet';

interface SelectSheetProps<Value extends string> extends SheetControlProps {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** Chooses one option and closes. A long list gets a search field. */
export function SelectSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps} isFullHeight={isLongList(options)}>
      <OptionList
        role="radio"
        options={options}
        isSelected={(optionValue) => optionValue === value}
        onPress={(optionValue) => {
          sheetProps.onClose();
          onChange(optionValue);
        }}
      />
    </Sheet>
  );
}
