import type { FakeDevice } from '@test/fakes/FakeDevice';

import type { ActivityEvent } from '@/domain/activity';

export type ModeSwitch = Pick<ActivityEvent, 'at' | 'fromMode' | 'toMode'>;

/** Records what happens to the ringer of `device`, whatever the app reports. */
export class RingerRecorder {
  readonly switches: ModeSwitch[] = [];
  maxWriteCountPerRun = 0;
  private runWriteCount = 0;

  constructor({ ringer, permissions, clock }: FakeDevice) {
    // Every run starts by reading the permissions.
    const getStatuses = permissions.getStatuses.bind(permissions);
    permissions.getStatuses = () => {
      this.runWriteCount = 0;
      return getStatuses();
    };

    const setMode = ringer.setMode.bind(ringer);
    ringer.setMode = (mode) => {
      this.runWriteCount += 1;
      this.maxWriteCountPerRun = Math.max(this.maxWriteCountPerRun, this.runWriteCount);
      return setMode(mode);
    };

    // During DND, a switch starts from both the reported Silent and the mode underneath it.
    const selectMode = ringer.selectMode.bind(ringer);
    ringer.selectMode = (toMode) => {
      for (const fromMode of new Set([ringer.getMode().mode, ringer.selectedMode])) {
        this.switches.push({ at: clock.now, fromMode, toMode });
      }
      selectMode(toMode);
    };
  }
}
