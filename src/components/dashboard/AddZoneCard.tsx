import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

export function AddZoneCard({ isFirstZone }: { isFirstZone: boolean }): ReactElement {
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        title={isFirstZone ? 'Add your first quiet place' : 'Add another quiet place'}
        subtitle="Start with where you are now"
        leading={<IconTile icon="add" size="large" />}
        onPress={() => navigation.navigate('LocationZoneEditor')}
      />
    </Card>
  );
}
