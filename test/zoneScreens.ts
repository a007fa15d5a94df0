import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import type { Coordinates } from '@/domain/geometry';

import { MAP_TEST_ID } from './fakes/FakeZoneMap';
import { pressControl } from './renderApp';

export async function openNewZone(type: 'Location' | 'Wi-Fi'): Promise<void> {
  await pressControl('tab', 'Zones');
  await pressControl('button', 'Add zone');
  await pressControl('button', type);
  await screen.findByRole('button', { name: 'Save zone' });
}

export async function openZone(zoneName: string): Promise<void> {
  await pressControl('tab', 'Zones');
  await pressControl('button', new RegExp(`^${zoneName},`));
  await screen.findByRole('button', { name: 'Save zone' });
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function getSaveButton() {
  return screen.getByRole('button', { name: 'Save zone' });
}

export function getMap() {
  return screen.getByTestId(MAP_TEST_ID);
}

export async function pressMap(point: Coordinates): Promise<void> {
  await fireEventAsync.press(getMap(), point);
}

export async function pressHardwareBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
