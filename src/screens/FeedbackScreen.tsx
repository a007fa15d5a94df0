import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title="Feedback"
        subtitle="Tell us what to improve"
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
