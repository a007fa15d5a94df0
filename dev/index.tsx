import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { AppLoader } from '@/AppLoader';

import { loadPreviewServices } from './loadPreviewServices';
import { PhoneInsetsProvider } from './PhoneInsetsProvider';

// Hides inactive tabs, as on Android. In a browser they would otherwise remain focusable.
enableScreens();

function PreviewApp(): ReactElement {
  return (
    <AppLoader
      loadServices={loadPreviewServices}
      MapComponent={null}
      InsetsProvider={PhoneInsetsProvider}
    />
  );
}

registerRootComponent(PreviewApp);
