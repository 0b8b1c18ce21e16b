import type { ReactElement } from 'react';
import { joinClasses } from '../lib/joinClasses';
import { Text } from '../Text';

interface SectionHeadingProps {
  className?: string;
  children: string;
}

export function SectionHeading({ className, children }: SectionHeadingProps): ReactElement {
  return (
    <Text
      role="heading"
      size="caption"
      font="strong"
      color="muted"
      className={joinClasses('pt-3', className)}>
      {children}
    </Text>
  );
}
