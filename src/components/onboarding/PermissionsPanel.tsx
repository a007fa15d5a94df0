import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Rings } from '@/components/ui/Rings';

import { IllustrationLabel } from './IllustrationLabel';
import { PanelLayout } from './PanelLayout';

export function PermissionsPanel(): ReactElement {
  return (
    <PanelLayout
      title="Works in your pocket"
      message="Sotto needs a few permissions to switch while it’s closed. Your zones and contacts stay on this phone."
    >
      <View className="h-full w-44 items-center rounded-sheet border-2 border-accent-border bg-accent-soft py-3">
        <View className="mb-3 h-2.5 w-2.5 rounded-full bg-track" />
        <Rings icon="shield-checkmark" size={140} />
        <View className="mt-auto h-1 w-12 rounded-full bg-track" />
      </View>
      <IllustrationLabel
        isChecked
        icon="location"
        tone="accent"
        text="Location"
        className="left-1 top-40"
      />
      <IllustrationLabel
        isChecked
        icon="moon"
        tone="accent"
        text="Do Not Disturb"
        className="right-0 top-[206px]"
      />
      <IllustrationLabel
        isChecked
        icon="call"
        tone="accent"
        text="Important calls"
        className="left-4 top-[252px]"
      />
    </PanelLayout>
  );
}
