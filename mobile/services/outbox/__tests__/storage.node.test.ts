import { expect, test, vi } from 'vitest';
import { generateClip } from '../../../../testing/clips';
import format1 from '../../../testing/outbox/format1.json';
import { writePaddedClip } from '../../../testing/outbox/paddedClip';
import {
  newThreadWith,
  openRig,
  setUpWorld,
} from '../../../testing/outbox/rig';

const world = setUpWorld();

test('records of format 1 open and are sent, and a draft among them is left', async () => {
  const rig = await openRig(world.server);
  const clip = await writePaddedClip(world.path('old.mp4'), 100_000);
  const ids = format1.map(({ take, item }) => (take ?? item).id);
  for (const [index, record] of format1.entries()) {
    const json = JSON.stringify(record);
    const { id: companyId } = world.business.company;
    rig.disk.records.set(ids[index], json.replace('COMPANY_ID', companyId));
  }
  rig.disk.clips.set(ids[0], clip).set(ids[1], clip);
  rig.restart();
  await rig.app.emptied();

  expect(await rig.messages(ids[1])).toMatchObject([
    { text: 'By the vent', kind: 'video' },
    { text: 'And the porch', kind: 'text' },
  ]);
  expect([...rig.disk.records.keys()]).toEqual([ids[0]]);
});

test('a newer or damaged record is left untouched, and holds up nothing else', async () => {
  const rig = await openRig(world.server);
  const foreign = new Map([
    ['newer', JSON.stringify({ ...format1[1], format: 2 })],
    ['damaged', '"half a rec"'],
  ]);
  foreign.forEach((json, id) => rig.disk.records.set(id, json));
  rig.restart();
  await rig.app.sendFile(await generateClip(), newThreadWith(world.business));
  await rig.app.emptied();

  expect(await rig.threads()).toHaveLength(1);
  expect(rig.app.outbox.store.snapshot.problem).toMatch(/newer version/);
  await expect(rig.app.outbox.cancel('newer')).rejects.toThrow('newer version');
  expect(rig.disk.records).toEqual(foreign);
});

test('while storage fails, it says so and rests; then the send goes on', async () => {
  const rig = await openRig(world.server);
  const { store } = rig.app.outbox;
  rig.device.setOnline(false);
  await rig.app.sendFile(await generateClip(), newThreadWith(world.business));
  const write = vi.spyOn(rig.disk.records, 'set').mockImplementation(() => {
    throw new Error('Disk full');
  });
  rig.device.setOnline(true);
  await expect.poll(() => store.snapshot.problem).toMatch(/storage/);
  expect(write).toHaveBeenCalledTimes(1);
  expect(rig.proxy.calls).toEqual([]);

  write.mockRestore();
  rig.clock.skip(30_000);
  await rig.app.emptied();
  expect(store.snapshot.problem).toBeNull();
  expect(await rig.threads()).toHaveLength(1);
});
