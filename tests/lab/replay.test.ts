// Replays what real rpcd and uhttpd answered, and expects the lab to answer the same.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createLab, createManualClock } from '@/lab';
import { post } from './support';

const FOLDER = join(__dirname, '../fixtures/openwrt/transcripts');
const read = (path) => readFileSync(join(FOLDER, path), 'utf8');

const SKIPPED_TRANSCRIPTS = {
  '06-list': 'the app never asks for method signatures',
  '08-http-behaviour': 'headers and timings of the real web server',
  '09-cors-on': 'no browser talks to a device',
  '10-https-redirect': 'the app speaks only HTTPS',
  '26-rpcd-restart-in-window': 'the lab loses rpcd only with its power, which 25 covers',
  '27-rpcd-reload-in-window': 'as 26',
  '31-new-config-and-grants': 'the app writes no config or grant files',
  '33-call-timeout': 'the app never reloads rpcd',
};

const isCall = (request, ...names) => names.includes(`${request?.params?.[1]} ${request?.params?.[2]}`);
const argsOf = (request) => request?.params?.[3] ?? {};
const isDenied = (line) => line.response?.error?.code === -32002;

/** Exchanges that are left out of the other transcripts, by reason. */
const SKIPPED_EXCHANGES = {
  'the app filters by itself, never with match': (line) => 'match' in argsOf(line.request),
  'the app uses only the JSON-RPC address': (line) => line.http?.path.startsWith('/ubus/call'),
  'the app never makes this call': (line) =>
    !isDenied(line) &&
    isCall(line.request, 'uci configs', 'file stat', 'file md5', 'file list', 'file remove', 'rpc-sys password_set'),
  'the app never commits or reverts, which is refused here anyway': (line) =>
    isCall(line.request, 'uci commit', 'uci revert') && line.response.result?.[0] === 6,
  'the app reads and writes only text, in folders that exist': (line) =>
    line.response_base64 || /^\/tmp\/app\/(bin|no\/)/.test(argsOf(line.request).path) || argsOf(line.request).base64,
  'the app runs none of these programs': (line) =>
    [line.request].flat().some((it) => /^(echo|\/bin\/sleep|\/usr\/sbin\/uhttpd)$/.test(argsOf(it).command)),
  'the app makes no login with a password hash of its own': (line) =>
    isCall(line.request, 'session login') &&
    line.response.result?.[0] === 0 &&
    ['sha512', 'sha256', 'md5', 'strs', 'viewer'].includes(argsOf(line.request).username),
  'the password was set by a skipped call': (line) =>
    isCall(line.request, 'session login') && argsOf(line.request).password === 'second pass 2',
};

/** These are replayed up to their first call that the app never makes, since all that follows depends on it. */
const CUT_SHORT_AT = { '15-uci-delete': 'uci rename', '16-changes-revert-commit': 'uci revert' };

// Values that belong to the machine that was recorded.
const onlyStatusMatters = (request) => isCall(request, 'system board', 'system info', 'rc list');

function startDevice(setup, release) {
  const clock = createManualClock();
  const lab = createLab({ clock, bootMs: 0 });
  const names = readdirSync(join(FOLDER, setup.config));
  const configs = Object.fromEntries(names.map((name) => [name, read(`${setup.config}/${name}`)]));
  const device = lab.addDevice({ name: 'ap', prepared: false, release, configs, grants: JSON.parse(read(setup.acl)) });
  const wifi = lab.addDevice({ name: 'other' }).label.setup;
  lab.phone.join(wifi.ssid, wifi.key);
  device.programs.set('/bin/echo', (args) => ({ code: 0, stdout: `${args.join(' ')}\n` }));
  device.programs.set('/bin/false', () => ({ code: 1 }));
  device.programs.set('/bin/ls', ([path]) => ({ code: 1, stderr: `ls: ${path}: No such file or directory\n` }));
  device.programs.set('/bin/cat', ([path]) => ({ code: 0, stdout: device.files.get(path) }));
  return { clock, lab, device };
}

function savedValue(device, path) {
  const [config, name, option] = path.split('.');
  const sections = Object.values(device.saved(config));
  return sections.find((it) => it['.name'] === name || `@${it['.type']}[0]` === name)[option];
}

async function replay(name, release) {
  const expand = (_, value) => (value?.$repeat ? value.$repeat.repeat(value.count) : value);
  const [{ setup }, ...lines] = read(`${name}.jsonl`)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line, expand));
  const { clock, lab, device } = startDevice(setup, release);
  const sessionIds = new Map();
  const skippedSessions = new Set();
  const withLabIds = (text) => text.replace(/[0-9a-f]{32}/g, (id) => sessionIds.get(id) ?? id);
  const withoutExpires = (text) => JSON.parse(text, (key, value) => (key === 'expires' ? undefined : value));
  let compared = 0;

  for (const line of lines) {
    const { request, response } = line;
    if (isCall(request, CUT_SHORT_AT[name])) break;
    if (line.wait_s) await clock.advance(line.wait_s * 1000);
    if (line.device_action === 'power_cut') device.reboot();
    if (line.device_action === 'power_cut') await clock.advance(1);
    if (line.device_action === 'create_file') device.files.set(line.path, line.content);
    for (const [path, value] of Object.entries(line.device_state?.saved ?? {}))
      expect([line.note, savedValue(device, path)]).toEqual([line.note, value]);
    if (!line.http_status) continue;

    const recordedId = response?.result?.[1]?.ubus_rpc_session;
    if (
      skippedSessions.has(request?.params?.[0]) ||
      Object.values(SKIPPED_EXCHANGES).some((applies) => applies(line))
    ) {
      if (recordedId) skippedSessions.add(recordedId);
      if (isCall(request, 'file remove')) device.files.delete(argsOf(request).path);
      continue;
    }
    const sent = line.request_raw ?? JSON.stringify(request ?? undefined) ?? '';
    const body = withLabIds(sent).padEnd(line.request_bytes ?? 0);
    const startedAt = clock.now();
    const reply = await clock.run(post(lab.phone, device, body, line.http));
    await clock.advance(Math.max(0, (line.elapsed_s ?? 0) * 1000 - (clock.now() - startedAt)));
    compared++;

    expect([sent, reply.status]).toEqual([sent, line.http_status]);
    if (line.response_raw !== undefined) {
      expect(reply.body).toBe(line.response_raw);
      continue;
    }
    const answered = withoutExpires(reply.body);
    if (recordedId && !sessionIds.has(recordedId)) {
      expect([...sessionIds.values()]).not.toContain(answered.result?.[1]?.ubus_rpc_session);
      sessionIds.set(recordedId, answered.result?.[1]?.ubus_rpc_session);
    }
    const expected = withoutExpires(withLabIds(JSON.stringify(response)));
    if (onlyStatusMatters(request)) for (const it of [answered, expected]) it.result?.splice(1);
    expect({ sent: sent.slice(0, 300), reply: answered }).toEqual({ sent: sent.slice(0, 300), reply: expected });
  }
  return compared;
}

const transcripts = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.jsonl'))
  .map((file) => file.replace('.jsonl', ''));

test.each(transcripts.filter((name) => !(name in SKIPPED_TRANSCRIPTS)))('24.10 answers as in %s', async (name) => {
  expect(await replay(name, '24.10')).toBeGreaterThan(1);
});

test.each(['03-long-session-timeout', '30-file'])('25.12 answers as in %s', async (name) => {
  expect(await replay(`newer-daemons/${name}`, '25.12')).toBeGreaterThan(1);
});
