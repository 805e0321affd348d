import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two groups of sections: side by side in a wide window, otherwise stacked. */
export function Columns({ first, second }: ColumnsProps): ReactNode {
  const { hasTwoColumns } = useWindowLayout();
  const columnClassName = clsx('gap-5', hasTwoColumns && 'flex-1');

  return (
    <View className={clsx('gap-5', hasTwoColumns && 'flex-row items-start')}>
      <View className={columnClassName}>{first}</View>
      <View className={columnClassName}>{second}</View>
    </View>
  );
}
