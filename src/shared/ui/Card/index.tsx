import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '../lib/joinClasses';

interface CardProps {
  className?: string;
  children: ReactNode;
}

export function Card({ className, children }: CardProps): ReactElement {
  return <View className={joinClasses('rounded-card bg-surface p-4', className)}>{children}</View>;
}
