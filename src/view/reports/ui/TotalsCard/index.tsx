import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Amount, Card, DetailRow, Divider, Text } from '~/shared/ui';

type Line = [label: string, amountMinor: string];

interface TotalsCardProps {
  title?: string;
  currency: string;
  lines: Line[];
  result: Line;
}

export function TotalsCard({ title, currency, lines, result }: TotalsCardProps): ReactElement {
  const [resultLabel, resultMinor] = result;

  return (
    <Card>
      {!!title && (
        <Text role="heading" font="strong" className="pb-1">
          {title}
        </Text>
      )}
      {lines.map(([label, amountMinor], index) => (
        <DetailRow key={index} label={label}>
          <Amount amountMinor={amountMinor} currency={currency} font="regular" />
        </DetailRow>
      ))}
      <View className="py-1.5">
        <Divider />
      </View>
      <DetailRow isStrong label={resultLabel}>
        <Amount amountMinor={resultMinor} currency={currency} />
      </DetailRow>
    </Card>
  );
}
