import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { PhoneLayout } from './PhoneLayout';

// Hides inactive tabs, as on Android. In a browser they would otherwise remain focusable.
enableScreens();

registerRootComponent(PhoneLayout);
