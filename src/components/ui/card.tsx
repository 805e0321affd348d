import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  className?: string;
  children: ReactNode;
}

export function Card({ className, children }: CardProps): ReactNode {
  return <View className={clsx('rounded-card border-border bg-card gap-3 border p-4', className)}>{children}</View>;
}
