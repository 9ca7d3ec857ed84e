import { DAY_MS } from '@hoverbook/core/time';
import * as fc from 'fast-check';
import { createMemoryBackup, interceptRequests } from '../../../dev/fakeCloudBackup';
import { buildDrone, buildFlight } from '../../../test/builders';
import { TestDevice } from '../../../test/test-device';
import { isTombstone } from '../../storage/record.schema';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';

const RECORDS = [
  { definition: flightCollection, id: 'a', build: (remarks) => buildFlight({ remarks }) },
  { definition: flightCollection, id: 'b', build: (remarks) => buildFlight({ remarks }) },
  { definition: droneCollection, id: 'c', build: (name) => buildDrone({ name }) },
];
const FAULTS = [
  'none',
  'lostRequest',
  'lostResponse',
  'recordWrite',
  'stateWrite',
  'localEdit',
  'otherDeviceSync',
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'sync',
    'restart',
    'setClock',
    'reactivate',
  ),
  deviceIndex: fc.nat(2),
  recordIndex: fc.nat(RECORDS.length - 1),
  clockChangeMs: fc.constantFrom(1, 1000, -1000, 400 * DAY_MS, -400 * DAY_MS),
  fault: fc.constantFrom(...FAULTS),
  // A sync that pushes both collections makes 15 requests, and more after a rejection.
  faultIndex: fc.nat(18),
});

class Simulation {
  remote = createMemoryBackup();
  devices = [0, 1, 2].map(() => new TestDevice(this.remote));
  writtenVersions = RECORDS.map(() => []);

  writeRecord(device, recordIndex, action) {
    const { definition, id, build } = RECORDS[recordIndex];
    const collection = device.database.getCollection(definition);
    const versions = this.writtenVersions[recordIndex];
    if (action === 'delete') collection.remove(id);
    else collection.save({ ...build(`version ${versions.length}`), id });
    if (collection.getEntry(id)) versions.push(this.readEntry(device, recordIndex));
  }

  readEntry(device, recordIndex) {
    const { definition, id } = RECORDS[recordIndex];
    return { ...device.database.getCollection(definition).getEntry(id), syncedAt: undefined };
  }

  async injectFault({ deviceIndex, recordIndex, fault }, sendRequest) {
    const device = this.devices[deviceIndex];
    const otherDevice = this.devices[(deviceIndex + 1) % this.devices.length];
    if (fault === 'lostRequest') throw new Error('Simulated lost request');
    if (fault === 'recordWrite') device.storage.records.remainingWriteCount = recordIndex;
    if (fault === 'stateWrite') device.storage.account.remainingWriteCount = 0;
    if (fault === 'localEdit') this.writeRecord(device, recordIndex, 'edit');
    if (fault === 'otherDeviceSync') {
      this.writeRecord(otherDevice, recordIndex, 'edit');
      await otherDevice.syncLogbook();
    }
    const response = await sendRequest();
    if (fault === 'lostResponse') throw new Error('Simulated lost response');
    return response;
  }

  async syncWithFault(step) {
    const device = this.devices[step.deviceIndex];
    let requestIndex = -1;
    device.remote = interceptRequests(this.remote, (sendRequest) => {
      requestIndex += 1;
      return requestIndex === step.faultIndex ? this.injectFault(step, sendRequest) : sendRequest();
    });
    await device.syncLogbook().catch((error) => expect(error.message).toMatch(/^Simulated/));
    device.remote = this.remote;
    if (step.fault.endsWith('Write')) device.restart();
  }

  async runStep(step) {
    const device = this.devices[step.deviceIndex];
    if (step.action === 'sync') await this.syncWithFault(step);
    else if (step.action === 'restart') device.restart();
    else if (step.action === 'setClock') device.nowMs += step.clockChangeMs;
    else if (step.action === 'reactivate') await device.turnBackupOn();
    else this.writeRecord(device, step.recordIndex, step.action);
  }

  async runSteps(steps) {
    for (const device of this.devices) await device.turnBackupOn();
    for (const step of steps) await this.runStep(step);
    for (const device of [...this.devices, ...this.devices]) await device.syncLogbook();
    for (const device of this.devices) device.restart();
  }
}

/** Returns the versions with the highest `updatedAt`, without tombstones if one of them is live. */
function selectWinningVersions(versions) {
  const highestUpdatedAt = versions
    .map((version) => version.updatedAt)
    .sort()
    .at(-1);
  const latestVersions = versions.filter((version) => version.updatedAt === highestUpdatedAt);
  const liveVersions = latestVersions.filter((version) => !isTombstone(version));
  return liveVersions.length > 0 ? liveVersions : latestVersions;
}

it('leaves three devices with the latest version of every record in 1,000 runs', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = new Simulation();

    await simulation.runSteps(steps);

    simulation.writtenVersions.forEach((versions, recordIndex) => {
      if (versions.length === 0) return;
      const [entry, ...otherEntries] = simulation.devices.map((device) =>
        simulation.readEntry(device, recordIndex),
      );
      expect(selectWinningVersions(versions)).toContainEqual(entry);
      expect(otherEntries).toEqual([entry, entry]);
    });
  });

  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
