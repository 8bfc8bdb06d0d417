// The Android classes in a desktop JVM, behind the native module's interface. `npm run test:native` compiles them.
import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { LanCall, LanRequest } from '@/modules/lan-link/types';

export const javaClassPath = process.env.LAN_LINK_CLASSPATH;

export function startJavaLan(rootCa: string, tlsLibrary: 'SunJSSE' | 'Conscrypt' = 'SunJSSE') {
  const folder = mkdtempSync(path.join(tmpdir(), 'lan-link-'));
  const store = path.join(folder, 'roots.p12');
  execFileSync('keytool', ['-importcert', '-noprompt', '-keystore', store, '-storepass', 'for-tests'], {
    input: rootCa,
    stdio: 'pipe',
  });
  const roots = [`-Djavax.net.ssl.trustStore=${store}`, '-Djavax.net.ssl.trustStorePassword=for-tests'];
  const java = spawn('java', [...roots, '-cp', javaClassPath!, 'app.lanward.lanlink.Harness', tlsLibrary], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const waiting = new Map<number, (fields: string[]) => void>();
  createInterface(java.stdout).on('line', (line) => {
    const [id, ...fields] = line.split('\t').map((field) => Buffer.from(field, 'base64').toString());
    waiting.get(Number(id))?.(fields);
  });

  function send(...fields: unknown[]) {
    const encoded = fields.map((field) => (field === null ? '-' : Buffer.from(String(field)).toString('base64')));
    java.stdin.write(`${encoded.join('\t')}\n`);
  }

  async function ask(name: string, id: number, ...fields: unknown[]) {
    send(name, id, ...fields);
    const [code, ...answer] = await new Promise<string[]>((resolve) => waiting.set(id, resolve));
    if (code !== 'ok') throw Object.assign(new Error(code), { code });
    return answer;
  }

  return {
    probe: async ({ id, url, timeoutMs }: LanCall) => (await ask('probe', id, url, timeoutMs))[0],
    async request({ id, url, timeoutMs, method, body, pin, maxBytes, headers }: LanRequest) {
      const sent = [url, timeoutMs, method, body, pin, maxBytes, ...Object.entries(headers).flat()];
      const [status, text, ...pairs] = await ask('request', id, ...sent);
      const entries = pairs.flatMap((name, at) => (at % 2 ? [] : [[name, pairs[at + 1]]]));
      return { status: Number(status), body: text, headers: Object.fromEntries(entries) };
    },
    cancel: async (id: number) => send('cancel', id),
    tlsLibrary: async () => (await ask('provider', 0))[0],
    wayTo: async (host: string, wifiAddress: string | null, prefix: number, vpn: string) =>
      (await ask('way', 0, host, wifiAddress, prefix, vpn))[0],
    close() {
      java.stdin.end();
      rmSync(folder, { recursive: true });
    },
  };
}
