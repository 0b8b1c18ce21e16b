import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '../lib/joinClasses';
import { ScalePressable } from '../ScalePressable';

interface CardProps {
  onPress?(): void;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ onPress, className, ...viewProps }: CardProps): ReactElement {
  const cardClasses = joinClasses('rounded-card bg-surface p-4', className);
  if (!onPress) return <View className={cardClasses} {...viewProps} />;
  return <ScalePressable className={cardClasses} onPress={() => onPress()} {...viewProps} />;
}
