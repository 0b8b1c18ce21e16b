import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Row } from '~/shared/ui';

export function LinkRow({
  href,
  ...rowProps
}: ComponentProps<typeof Row> & { href: Href }): ReactElement {
  return <Row {...rowProps} onPress={() => router.navigate(href)} />;
}
