import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../Divider';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="gap-2">
      {!!title && <SectionHeading>{title}</SectionHeading>}
      <View className="overflow-hidden rounded-card bg-surface">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </View>
      {!!footnote && (
        <Text size="caption" color="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
