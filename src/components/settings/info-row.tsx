import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowText } from '@/components/ui/row-text';
import { Sheet } from '@/components/ui/sheet';

interface InfoEntry {
  icon: IconName;
  title: string;
  body: string;
}

interface InfoRowProps {
  icon: IconName;
  label: string;
  description: string;
  entries: InfoEntry[];
}

/** A row that opens a sheet of short titled paragraphs. */
export function InfoRow({ entries, ...rowProps }: InfoRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow {...rowProps} hasChevron onPress={() => setIsSheetVisible(true)} />
      <Sheet isVisible={isSheetVisible} title={rowProps.label} onClose={() => setIsSheetVisible(false)}>
        <Card>
          {entries.map((entry) => (
            <View key={entry.icon} accessible className="flex-row gap-3 py-1">
              <Icon name={entry.icon} tone="accent" />
              <RowText label={entry.title} description={entry.body} />
            </View>
          ))}
        </Card>
      </Sheet>
    </>
  );
}
