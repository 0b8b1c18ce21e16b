import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getLanguageDirection } from '~/shared/i18n';
import { Banner, Card, DetailRow, Divider, Text } from '~/shared/ui';
import type { Receipt, ReceiptLine } from '../../lib/buildReceipt';

interface LineGroupProps {
  lines: ReceiptLine[];
  isStrong?: boolean;
  isStruckThrough?: boolean;
}

function LineGroup({ lines, isStrong, isStruckThrough }: LineGroupProps): ReactElement {
  return (
    <>
      <Divider />
      <View>
        {lines.map(([label, value]) => (
          <DetailRow key={label} label={label} isStrong={isStrong}>
            <Text
              font={isStrong ? 'strong' : 'regular'}
              isStruckThrough={isStruckThrough}
              className="max-w-full">
              {value}
            </Text>
          </DetailRow>
        ))}
      </View>
    </>
  );
}

/** Shows a receipt in its own language and direction. */
export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactElement {
  const { language, businessName, title, notice, details, amounts, results, memo } = receipt;

  return (
    <View className="gap-3" style={{ direction: getLanguageDirection(language) }}>
      {notice && (
        <Banner
          variant={notice.isInvalid ? 'warning' : 'note'}
          icon={notice.isInvalid ? 'ban-outline' : 'time-outline'}
          title={notice.title}
          message={notice.message}
        />
      )}
      <Card className="gap-2">
        <View className="gap-0.5 pb-2 pt-1">
          <Text size="heading" font="strong" color="accent" align="center">
            {businessName}
          </Text>
          <Text role="heading" color="muted" align="center">
            {title}
          </Text>
        </View>
        <LineGroup lines={details} />
        <LineGroup lines={amounts} isStruckThrough={notice?.isInvalid} />
        <LineGroup lines={results} isStruckThrough={notice?.isInvalid} isStrong />
        {memo && <LineGroup lines={[memo]} />}
      </Card>
    </View>
  );
}
