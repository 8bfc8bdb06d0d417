// The promises that no sequence may break. It compares what phones say with what the lab's devices hold.
import { POLL_INTERVAL_MS } from '@/constants/timing';
import { SHOP_ADMIN, SHOP_WIFI } from '@/mocks/labSite';
import { differences, hasRadios, holds, liveNetworks, savedNetworks, switchedOn } from './holdings';

const SECRETS = new RegExp(`hush-\\d+|${SHOP_WIFI.passphrase}|${SHOP_ADMIN.password}|office-admin|ledger-and-stock`);
/** Keys are numbered in the order in which they were chosen. */
const ageOf = (key) => Number(/^hush-(\d+)$/.exec(key)?.[1] ?? 0);

export class Judge {
  violations = new Set();
  /** Every push so far. */
  attempts = [];
  /** Grows whenever the owner asks for something that may write the site's settings to a device. */
  requests = 0;
  /** Two phones are pushing at once, so a device may also get one's change from the other. */
  isContested = false;
  /** Passwords that the owner was told were not set. */
  refusedPasswords = [];
  /** Keys and passwords that were typed into LuCI, each with the only device that may ever hold it. */
  strays = new Map();
  /** Devices that the owner was told are removed. */
  removed = new Set();
  /** The admin password that each device must have in the end, where that is certain. */
  owedPasswords = new Map();
  /** For each device and network section, the key that the owner was last told it has. */
  provedKeys = new Map();

  constructor(shop) {
    this.shop = shop;
  }

  object(violation) {
    if (!this.violations.has(violation)) this.shop.note(`VIOLATION: ${violation}`);
    this.violations.add(violation);
  }

  /** `mark` is text that a device holds only if it has the change. */
  begin(phone, change, plan, mark) {
    const { devices } = this.shop.lab;
    const earlier = phone.attempt;
    const isRetry = change.kind === 'retry' && earlier;
    const attempt = isRetry ? earlier : { mark, states: new Map(), change };
    if (!isRetry) this.attempts.push(attempt);
    // The owner has agreed to an older key: by Undo, or by overruling another phone.
    const isUndo = attempt.change.kind === 'undo';
    if ((isUndo && earlier?.mayUndoKey !== false) || plan.warnings.some((line) => line.includes('replaces another')))
      this.provedKeys.clear();
    this.requests += 1;
    phone.attempt = Object.assign(attempt, {
      id: plan.id,
      request: this.requests,
      isRefused: false,
      mayUndoKey: !['setRule', 'deleteRule', 'setDetails'].includes(attempt.change.kind),
      heldBefore: devices.filter((device) => attempt.mark && holds(device, attempt.mark)),
    });
    return attempt;
  }

  /** Called whenever a phone's screen may have changed. */
  hear(phone) {
    const { attempt, api } = phone;
    const report = api.getPush();
    if (!report || report.id !== attempt?.id) return;
    // A failure that could not be saved is found out again after a restart.
    const showing = `${report.id} ${phone.launches}`;
    for (const { deviceId, state, reason } of report.devices) {
      if (attempt.states.get(deviceId)?.state === state) continue;
      const { mac } = api.getDevices().find(({ id }) => id === deviceId) ?? {};
      const device = this.shop.lab.devices.find(({ id }) => id === mac);
      const earlier = attempt.states.get(deviceId);
      const hasFailed = earlier?.state === 'failed' && earlier.showing === showing;
      attempt.states.set(deviceId, { state, device, request: this.requests, showing });
      if (!device) continue;
      if (reason || state === 'ok') this.shop.note(`${phone.name} shows ${device.name} ${state}. ${reason ?? ''}`);
      if (hasFailed) this.object(`${phone.name} showed ${device.name} as failed, and then carried on with it`);
      if (state === 'ok') this.checkOk(phone, attempt, device);
    }
  }

  checkOk({ api, name, station }, { mark, request, change }, device) {
    // A device that a network kept apart cannot reach goes without it, and is flagged for that.
    const mayLackIt = change.existing && change.draft.keptApart;
    const isLatest = request === this.requests && !this.isContested;
    const unlike = (options) =>
      differences(device, api.getConfig(), this.shop.clock.now(), { ...options, mayLackApart: true });
    const isBroadcasting = station.canReach(device) && !device.reloading;
    const faults = [
      ...((isLatest || this.isContested) && mark && !mayLackIt && hasRadios(device) && !holds(device, mark)
        ? [`lacks ${mark}`]
        : []),
      ...(isLatest ? unlike() : []),
      ...(isLatest && isBroadcasting ? unlike({ held: liveNetworks(device) }).map((line) => `on air ${line}`) : []),
    ];
    for (const fault of faults) this.object(`${name} says ok, but ${device.name} ${fault}`);
    if (!isLatest) return;
    for (const section of savedNetworks(device))
      if (section.key) this.provedKeys.set(`${device.name} ${section['.name']}`, section.key);
  }

  /** After a reset or a removal, nothing that was known of it holds. */
  forget(device) {
    this.owedPasswords.delete(device);
    for (const place of this.provedKeys.keys()) if (place.startsWith(device.name)) this.provedKeys.delete(place);
  }

  /**
   * What must hold at any moment. A power cut can keep a change that another phone then shows until its next poll, so
   * phones are held to a failure only once all of them have polled (`isCalm`).
   */
  check({ isCalm = false } = {}) {
    const { lab, phones } = this.shop;
    const shown = phones.filter(({ api }) => api).map(({ name, api }) => [name, JSON.stringify(api.getConfig())]);
    const held = new Map(lab.devices.map((device) => [device, JSON.stringify(savedNetworks(device))]));
    const whoHas = (text) =>
      [...shown, ...[...held].map(([{ name, password }, networks]) => [name, `${networks} ${password}`])]
        .filter(([, contents]) => contents.includes(text))
        .map(([name]) => name);

    for (const { mark, states, isRefused, heldBefore } of this.attempts.filter((attempt) => attempt.mark)) {
      const entries = [...states.values()];
      if (entries.length > 0 ? entries.every(({ state }) => state === 'failed') : isRefused)
        for (const name of whoHas(mark).filter((holder) => isCalm || !shown.some(([phone]) => phone === holder)))
          this.object(`${mark} failed everywhere, yet ${name} has it`);
      for (const { state, device, request } of entries)
        if (state === 'failed' && request === this.requests && !heldBefore.includes(device))
          if (held.get(device)?.includes(mark)) this.object(`${mark} failed on ${device.name}, yet it has it`);
    }
    for (const password of this.refusedPasswords)
      for (const name of whoHas(password)) this.object(`the password ${password} was refused, yet ${name} has it`);
    for (const [stray, { name: edited }] of this.strays)
      for (const name of whoHas(stray)) if (name !== edited) this.object(`${stray} spread from ${edited} to ${name}`);
    for (const device of lab.devices) this.checkDevice(device);
    for (const { name, ports } of phones)
      for (const text of ports.storage.entries.values())
        if (SECRETS.test(text)) this.object(`${name} stores ${SECRETS.exec(text)[0]} in the clear`);
  }

  checkDevice(device) {
    const { name } = device;
    for (const { key, '.name': section } of savedNetworks(device)) {
      const proved = this.provedKeys.get(`${name} ${section}`);
      if (key && proved && !this.strays.has(key) && ageOf(key) < ageOf(proved))
        this.object(`${name} went back from ${proved} to the retired ${key}`);
    }
    if (SECRETS.test(JSON.stringify(device.saved('luci')))) this.object(`${name} has a secret in its record`);
    if (
      this.removed.has(device) &&
      /lw_(wifi|net|dev|link)|hush-|site-admin/.test(JSON.stringify([device.savedFiles(), device.password]))
    )
      this.object(`${name} was removed, yet holds some of the site`);
  }

  /** For when nothing is being written, and the phone has polled since. */
  checkFlags(phone) {
    const { api, station } = phone;
    if (api.getLastStatus().blocked) return;
    for (const device of phone.members.filter((member) => station.canReach(member))) {
      const { id, lastSeen, status, problem } = phone.listing(device);
      // One that has moved shows as it was for three polls, and then as offline.
      if (phone.ports.clock.now() - Date.parse(lastSeen) > POLL_INTERVAL_MS) continue;
      const isInDoubt = api.getPush()?.devices.some(({ deviceId, state }) => deviceId === id && state === 'unverified');
      // Silence is flagged only after two minutes, which the end of a run waits for.
      const isSilent = liveNetworks(device).length < switchedOn(device).length;
      if (status !== 'online' || problem || isInDoubt || isSilent) continue;
      for (const line of differences(device, api.getConfig(), this.shop.clock.now()))
        this.object(`${phone.name} shows no problem, but ${device.name} ${line}`);
    }
  }

  checkErased({ name, ports }) {
    for (const secret of ports.secrets.entries.values()) this.object(`${secret} outlives the site on ${name}`);
  }
}
