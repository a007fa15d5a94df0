import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

type MailNoticeProps = { hasOpenedComposer: boolean; onClearDraft: () => void };

/** Android does not report whether a mail was sent, so only the user clears the draft. */
export function MailNotice({ hasOpenedComposer, onClearDraft }: MailNoticeProps): ReactElement {
  if (hasOpenedComposer) {
    return (
      <Banner
        variant="info"
        icon="mail-open"
        title="Opened in your mail app"
        action={{ label: 'Clear draft', onPress: onClearDraft }}
      />
    );
  }
  return (
    <View className="flex-row items-center gap-2.5 p-1">
      <Icon name="mail-outline" tone="muted" />
      <Text variant="secondary" tone="muted" className="flex-1">
        This opens your mail app with the message filled in. Sotto sends nothing by itself.
      </Text>
    </View>
  );
}
