import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

import { useSimulator } from '../simulator/SimulatorContext';
import { ActionRow } from './ActionRow';
import { RowGroup } from './RowGroup';

type Caller = { name: string; number: string | null; isImportant: boolean };

const OTHER_CALLERS: Caller[] = [
  { name: 'Unknown number', number: '+12025550199', isImportant: false },
  { name: 'Hidden number', number: null, isImportant: false },
];

export function CallsTab(): ReactElement {
  const { device, services } = useSimulator();
  const importantCallers = services.contacts
    .listContacts()
    .map(({ name, displayNumber }) => ({ name, number: displayNumber, isImportant: true }));
  const callers = [...importantCallers, ...OTHER_CALLERS];

  return (
    <>
      {device.calls.state.status !== 'idle' && <CurrentCall callers={callers} />}
      <RowGroup>
        {callers.map(({ name, number, isImportant }) => (
          <ActionRow
            key={String(number)}
            leading={isImportant ? <IconTile icon="star" /> : <IconTile icon="help" tone="muted" />}
            title={name}
            subtitle={isImportant ? 'Important contact' : 'Not a contact'}
            actionLabel="Call me"
            onAction={() => device.startCall(number)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function CurrentCall({ callers }: { callers: Caller[] }): ReactElement {
  const simulator = useSimulator();
  const { device } = simulator;
  const { state, isRingtonePlaying } = device.calls;
  const isAnswered = state.status === 'offhook';
  const callerName = callers.find(({ number }) => number === state.number)?.name ?? 'Incoming call';
  const ringingText = isRingtonePlaying ? 'Ringing aloud' : 'No ringtone';

  return (
    <Card variant="highlighted">
      <ListRow
        leading={<IconTile icon="call" tone="success" />}
        title={isAnswered ? 'In a call' : callerName}
        subtitle={isAnswered ? 'Answered' : ringingText}
        trailing={
          <View style={styles.buttons}>
            {!isAnswered && (
              <Button
                isCompact
                label="Answer"
                onPress={() => simulator.runAction(() => device.answerCall())}
              />
            )}
            <Button
              isCompact
              label="End"
              variant="danger"
              onPress={() => simulator.runAction(() => device.endCall())}
            />
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 6 } });
