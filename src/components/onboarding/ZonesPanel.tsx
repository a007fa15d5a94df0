import type { ReactElement } from 'react';

import { Rings } from '@/components/ui/Rings';
import { MODE_ICONS } from '@/constants/modeIcons';

import { CANVAS_SIZE } from './IllustrationCanvas';
import { IllustrationLabel } from './IllustrationLabel';
import { PanelLayout } from './PanelLayout';

export function ZonesPanel(): ReactElement {
  return (
    <PanelLayout
      title="Quiet where it matters"
      message="Mark a place on the map or pick a Wi-Fi network. Your phone switches by itself when you arrive."
    >
      <Rings icon="location" size={CANVAS_SIZE} />
      <IllustrationLabel
        icon={MODE_ICONS.silent}
        tone="silent"
        text="Library"
        className="left-2 top-7"
      />
      <IllustrationLabel
        icon={MODE_ICONS.vibrate}
        tone="vibrate"
        text="Office"
        className="right-0 top-20"
      />
      <IllustrationLabel
        icon={MODE_ICONS.normal}
        tone="normal"
        text="Home"
        className="bottom-4 left-11"
      />
    </PanelLayout>
  );
}
