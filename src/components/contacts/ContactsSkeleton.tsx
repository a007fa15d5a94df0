import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const NOTICE_HEIGHT = 91;
const CONTACT_ROW_HEIGHT = 74;

/** Each block has the position of the content that replaces it. Only the first is announced. */
export function ContactsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={NOTICE_HEIGHT} />
      <View aria-hidden className="pt-8">
        <Skeleton height={CONTACT_ROW_HEIGHT} count={3} rowCount={1} />
      </View>
    </>
  );
}
