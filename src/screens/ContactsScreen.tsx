import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';

export function ContactsScreen({ navigation }: RootScreenProps<'Contacts'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title="Contacts"
        subtitle="People who ring through"
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
