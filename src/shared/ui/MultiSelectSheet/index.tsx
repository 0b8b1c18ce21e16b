import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { isLongList, OptionList, type SelectOption } from '../OptionList';
import { Sheet, type SheetControlProps } from '../Sheet';

interface MultiSelectSheetProps<Value extends string> extends SheetControlProps {
  title: string;
  options: readonly SelectOption<Value>[];
  values: readonly Value[];
  /** Called on each toggle, so closing the sheet loses no choice. */
  onChange(values: Value[]): void;
}

export function MultiSelectSheet<Value extends string>({
  options,
  values,
  onChange,
  ...sheetProps
}: MultiSelectSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const toggleValue = (value: Value): void =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value]
    );

  return (
    <Sheet
      {...sheetProps}
      isFullHeight={isLongList(options)}
      footer={<Button label={t('actions.done')} onPress={sheetProps.onClose} />}>
      <OptionList
        role="checkbox"
        options={options}
        isSelected={(value) => values.includes(value)}
        onPress={toggleValue}
      />
    </Sheet>
  );
}
