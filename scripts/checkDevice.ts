// Tells whether a device works with the app: adds a test network, sees it on air, and removes it again.
import { systemClock } from '@/api/clock';
import { createDiagnosticLog } from '@/api/diagnostics';
import { probeCertificate } from '@/api/http';
import { identify } from '@/api/openwrt/read/identity';
import { Connection } from '@/api/openwrt/rpc/Connection';
import type { Goal } from '@/api/openwrt/transaction/goal';
import { GUEST_BRIDGE } from '@/api/openwrt/plan/guestSections';
import { servingObstacle } from '@/api/openwrt/plan/serving';
import { planDevice, planRemoval, type Wanted } from '@/api/openwrt/plan/planDevice';
import { planVlans } from '@/api/openwrt/plan/vlans';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { isOwned } from '@/api/openwrt/uci';
import { radiosOf } from '@/api/openwrt/read/wifi';
import { write } from '@/api/openwrt/transaction/write';
import { VLAN_MAX } from '@/constants/limits';
import { ROLLBACK_MS } from '@/constants/timing';
import { localUrl, parseLocalAddress } from '@/domain/address';
import { failureWords } from '@/domain/failureWords';
import { NEW_NETWORK } from '@/domain/networks';
import { EMPTY_ROSTER } from '@/domain/roster';
import { SKIPS } from '@/domain/skipWords';
import { nodeCrypto } from '@/mocks/nodePorts';
import { createNodeTransport } from '@/preview/nodeTransport';
import { isSiteError, ownerMessage, SiteError } from '@/types/errors';
import { isSame } from '@/utils/isSame';
import { toHex } from '@/utils/text';

const ports = {
  transport: createNodeTransport(),
  clock: systemClock,
  crypto: nodeCrypto(),
  log: createDiagnosticLog(systemClock),
};

/** One network and nothing else: no site record, and the country and time zone stay as they are. */
function testSite(snapshot: Snapshot): Wanted {
  const passphrase = toHex(ports.crypto.randomBytes(16));
  const network = { ...NEW_NETWORK, id: ports.crypto.uuid(), siteId: '', ssid: 'Lanward-check', passphrase };
  const config = {
    details: { name: '', country: '', timeZone: '' },
    networks: [network],
    clientRules: [],
    allowedOnly: false,
  };
  return {
    settings: {
      recordId: '',
      revision: 0,
      changeId: '',
      ancestors: [],
      adminName: 'root',
      config,
      keyIds: {},
      takenOver: [],
      history: [],
    },
    roster: EMPTY_ROSTER,
    member: { ...identify(snapshot), id: '', edits: 0, pin: '', address: '' },
    linkPassphrase: '',
    pairing: null,
    parts: ['settings'],
  };
}

async function reach(connection: Connection, id: string, plan: Goal['plan']): Promise<Snapshot> {
  const outcome = await write(connection, { id, plan, rollbackMs: ROLLBACK_MS, now: systemClock.now, timeZone: 'UTC' });
  if (outcome.result === 'kept') return outcome.snapshot;
  throw new SiteError(
    'refused',
    'failure' in outcome ? failureWords(outcome.failure) : 'The change could not be verified. Run the check again.',
  );
}

function describe(snapshot: Snapshot): void {
  const { family, model } = identify(snapshot);
  console.log(`${model}, ${snapshot.firmware}, ${family === 'prepared' ? 'prepared' : 'not prepared'}.`);
  const hasRadios = radiosOf(snapshot.sections).length > 0;
  if (hasRadios && !snapshot.supportsWpa3) console.log('It lacks WPA3, and so cannot serve extenders either.');
  const obstacle = hasRadios ? servingObstacle(snapshot, GUEST_BRIDGE) : undefined;
  if (obstacle) console.log(`It cannot carry a guest network: it ${SKIPS[obstacle].cause}.`);
  if (planVlans(snapshot, [{ vlan: VLAN_MAX }]).refused.size > 0)
    console.log('It lacks a bridge that can filter VLANs, so it carries the main network only.');
}

async function check(typed: string): Promise<void> {
  const address = parseLocalAddress(typed);
  const pin = await probeCertificate(ports, localUrl(address));
  const connection = new Connection(ports, () => ({
    address,
    pin,
    mac: '',
    passwords: [process.env.LANWARD_PASSWORD ?? ''],
  }));
  const { snapshot: found } = await connection.open();
  describe(found);
  if (found.sections.some(({ name }) => name === 'lw_site'))
    throw new SiteError('refused', 'It already belongs to a Lanward site, so it was left alone.');
  // An earlier check that was stopped half way.
  const before = found.sections.some(isOwned) ? await reach(connection, 'clean', planRemoval) : found;

  const wanted = testSite(before);
  const plan: Goal['plan'] = (snapshot) => planDevice(snapshot, wanted, systemClock.now());
  if (plan(before).operations.length === 0)
    throw new SiteError(
      'unsupported',
      'It lacks a 2.4 or 5 GHz radio, so no network was tried. Lanward can still manage it as a switch.',
    );

  console.log('Adding the test network…');
  let after: Snapshot;
  try {
    await reach(connection, 'add', plan);
    console.log('It is on air. Removing it…');
  } finally {
    after = await reach(connection, 'remove', planRemoval);
  }
  if (!isSame(after.sections, before.sections))
    throw new SiteError('refused', 'Its settings differ from before the check. Look at them in LuCI.');
  console.log('This device works with Lanward. Its settings are as they were.');
}

async function main([address]: string[]): Promise<void> {
  try {
    if (!address) throw new SiteError('field', 'Usage: LANWARD_PASSWORD=… npm run check:device -- https://192.168.1.2');
    await check(address);
  } catch (error) {
    console.error(
      isSiteError(error, 'signIn')
        ? 'It refused the password. Put root’s password in LANWARD_PASSWORD.'
        : ownerMessage(error),
    );
    process.exitCode = 1;
  } finally {
    ports.transport.close();
  }
}

void main(process.argv.slice(2));
