import './preview.css';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { DesktopLayout } from './desktop/DesktopLayout';
import { PhoneLayout } from './phone/PhoneLayout';
import { startSimulator } from './simulator/startSimulator';

// Hides inactive tabs, as on Android. In a browser they would otherwise remain focusable.
enableScreens();

// The two layouts run the simulator in different windows, and its state survives a reload.
const desktopQuery = matchMedia('(min-width: 800px)');
desktopQuery.addEventListener('change', () => location.reload());

if (desktopQuery.matches) {
  registerRootComponent(DesktopLayout);
} else {
  void startSimulator().then((simulator) =>
    registerRootComponent(() => <PhoneLayout simulator={simulator} />),
  );
}
