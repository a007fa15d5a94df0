// What a background start loads. Nothing here may import a screen or a component.
export { createAndroidDevice } from './createAndroidDevice';
export { openAppDatabase } from './openAppDatabase';
export { registerBackgroundTasks } from './registerBackgroundTasks';
