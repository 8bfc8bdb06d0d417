// Whatever write a save is cut short at, the next start leaves only the secrets that a document names.
import { z } from 'zod';
import { createLocalSite, eraseUnfinishedSites } from '@/api/local';
import { dropOrphanedSecrets, SavedDocument } from '@/api/SavedDocument';
import { createLab, createManualClock } from '@/lab';
import { SHOP_ADMIN, SHOP_DETAILS, SHOP_WIFI } from '@/mocks/labSite';
import { labPorts, memoryStore } from '@/mocks/nodePorts';

const FORMAT = { version: 1, schema: z.object({ password: z.string() }) };

/** The phone as a killed app would have left it, after each write that `work` makes. */
async function afterEachWrite(work) {
  const ports = labPorts(createLab({ clock: createManualClock() }));
  const moments = [];
  for (const store of [ports.storage, ports.secrets])
    for (const method of ['set', 'remove']) {
      const write = store[method];
      store[method] = async (...args) => {
        await write(...args);
        moments.push({
          ...ports,
          storage: memoryStore(ports.storage.entries),
          secrets: memoryStore(ports.secrets.entries),
        });
      };
    }
  await work(ports);
  return moments;
}

test('a document keeps its old secret or its new one, and no other', async () => {
  const moments = await afterEachWrite(async (ports) => {
    const document = new SavedDocument(ports, 'doc', FORMAT);
    await document.save({ password: 'first' });
    await document.save({ password: 'second' });
  });
  expect(moments.length).toBeGreaterThan(6);
  for (const phone of moments) {
    await dropOrphanedSecrets(phone, [...phone.storage.entries.keys()]);
    const saved = await new SavedDocument(phone, 'doc', FORMAT).load();
    expect([...phone.secrets.entries.values()]).toEqual(saved ? [saved.password] : []);
  }
});

test('a site whose creation was cut short leaves nothing', async () => {
  const site = { details: SHOP_DETAILS, admin: SHOP_ADMIN, networks: [SHOP_WIFI] };
  for (const phone of await afterEachWrite((ports) => createLocalSite(ports, site))) {
    const keys = [...phone.storage.entries.keys()];
    await dropOrphanedSecrets(phone, keys);
    await eraseUnfinishedSites(phone, keys, []);
    expect([phone.secrets.entries.size, phone.storage.entries.size]).toEqual([0, 0]);
  }
});
