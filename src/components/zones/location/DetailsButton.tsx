import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** With large text it shows only its icon, to leave room for Save. */
export function DetailsButton({ onPress }: { onPress: () => void }): ReactElement {
  const hasLargeText = useHasLargeText();

  if (hasLargeText) return <IconButton icon="chevron-up" label="Details" onPress={onPress} />;
  return <Button isCompact variant="tonal" icon="chevron-up" label="Details" onPress={onPress} />;
}
