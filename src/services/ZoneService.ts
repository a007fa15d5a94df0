import { parseInput } from '@/domain/validation';
import type { Zone } from '@/domain/zone';
import { createZoneSchema, type ZoneInput } from '@/domain/zoneSchema';

import type { AutomationService } from './automation/AutomationService';
import type { Dependencies } from './dependencies';

export class ZoneService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly automation: AutomationService,
  ) {}

  /** Returns the zones in the order of their creation. */
  listZones(): readonly Zone[] {
    return this.dependencies.stores.zones.listZones();
  }

  /**
   * Creates a zone, or edits one when `input.id` is set. Rejects with an `InvalidInputError` for
   * invalid input. Resolves after the position check; `onStored` lets an editor close before it.
   */
  async saveZone(input: ZoneInput, onStored?: () => void): Promise<Zone> {
    const { device, stores } = this.dependencies;
    const existingZone = input.id === undefined ? null : this.getZone(input.id);
    const schema = createZoneSchema({
      otherZones: this.listZones().filter((zone) => zone !== existingZone),
      hasDndAccess: device.ringer.hasPolicyAccess(),
    });
    const now = device.system.getTime();
    const zone: Zone = {
      ...parseInput(schema, input),
      id: existingZone?.id ?? device.system.createUuid(),
      createdAt: existingZone?.createdAt ?? now,
      updatedAt: now,
    };

    stores.zones.saveZone(zone);
    onStored?.();
    await this.automation.handleTrigger({ type: 'zoneSaved' });
    return zone;
  }

  async setZoneEnabled(id: string, enabled: boolean): Promise<void> {
    const { device, stores } = this.dependencies;
    stores.zones.saveZone({ ...this.getZone(id), enabled, updatedAt: device.system.getTime() });
    await this.automation.handleTrigger({ type: enabled ? 'zoneSaved' : 'zoneRemoved' });
  }

  async deleteZone(id: string): Promise<void> {
    this.dependencies.stores.zones.deleteZone(id);
    await this.automation.handleTrigger({ type: 'zoneRemoved' });
  }

  private getZone(id: string): Zone {
    const zone = this.listZones().find((candidate) => candidate.id === id);
    if (!zone) throw new Error(`No zone has id ${id}`);
    return zone;
  }
}
