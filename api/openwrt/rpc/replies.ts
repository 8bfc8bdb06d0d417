// The parts of OpenWrt's replies that the app reads. Anything else in them is dropped here.
import { z } from 'zod';

/** Checked in place, since a schema for each entry would copy thousands of addresses at every reading. */
const uciValue = z.custom<string | string[]>(
  (value) => typeof value === 'string' || (Array.isArray(value) && value.every((item) => typeof item === 'string')),
);

export const uciConfigReply = z.object({
  values: z.record(
    z.string(),
    z
      .object({ '.type': z.string(), '.index': z.number().optional(), '.anonymous': z.boolean().optional() })
      .catchall(uciValue),
  ),
});

export const changesReply = z.object({ changes: z.record(z.string(), z.unknown()) });

const grants = z.record(z.string(), z.array(z.string())).optional();

export const loginReply = z.object({
  ubus_rpc_session: z.string(),
  timeout: z.number(),
  acls: z.object({ ubus: grants, file: grants }).optional(),
});

const liveInterface = z.object({
  section: z.string(),
  ifname: z.string().optional(),
  config: z.object({
    ssid: z.string().optional(),
    key: z.string().optional(),
    encryption: z.string().optional(),
    macfilter: z.string().optional(),
    maclist: uciValue.optional(),
    network: uciValue.optional(),
  }),
  iwinfo: z
    .object({
      channel: z.number().optional(),
      encryption: z.object({ enabled: z.boolean(), authentication: z.array(z.string()).optional() }).optional(),
    })
    .optional(),
});
export type LiveInterface = z.infer<typeof liveInterface>;

export const radiosReply = z.record(
  z.string(),
  z.object({
    pending: z.boolean().optional(),
    disabled: z.boolean().optional(),
    retry_setup_failed: z.boolean().optional(),
    config: z.object({ country: z.string().optional(), channel: z.coerce.string().optional() }).optional(),
    interfaces: z.array(liveInterface).default([]),
    iwinfo: z
      .object({
        channel: z.number().optional(),
        frequency: z.number().optional(),
        phy: z.string().optional(),
        hwmodes: z.array(z.string()).optional(),
        hardware: z.object({ name: z.string().optional() }).optional(),
      })
      .optional(),
  }),
);
export type LiveRadios = z.infer<typeof radiosReply>;

export const linksReply = z.record(
  z.string(),
  z.object({
    mac: z.string().optional(),
    master: z.string().optional(),
    ifindex: z.number().optional(),
    link: z
      .object({ carrier: z.boolean().optional(), speed: z.number().optional(), changes: z.number().optional() })
      .optional(),
    stats: z.object({ rx_bytes: z.number(), tx_bytes: z.number() }).optional(),
  }),
);
export type LiveLinks = z.infer<typeof linksReply>;

export const interfacesReply = z.object({
  interface: z.array(
    z.object({
      interface: z.string(),
      proto: z.string().optional(),
      l3_device: z.string().optional(),
      route: z.array(z.object({ target: z.string(), mask: z.number(), nexthop: z.string().optional() })).default([]),
      'dns-server': z.array(z.string()).default([]),
      /** What a lease offered and the interface was told not to use. */
      inactive: z.object({ 'dns-server': z.array(z.string()).default([]) }).optional(),
      'ipv4-address': z.array(z.object({ address: z.string(), mask: z.number() })).default([]),
    }),
  ),
});
export type LiveInterfaces = z.infer<typeof interfacesReply>['interface'];

export const stationsReply = z.object({
  results: z.array(
    z.object({
      mac: z.string(),
      authorized: z.boolean().optional(),
      inactive: z.number().optional(),
      signal: z.number().optional(),
    }),
  ),
});

export const hostsReply = z.record(
  z.string(),
  z.object({ name: z.string().optional(), ipaddrs: z.array(z.string()).default([]) }),
);

export const boardReply = z.object({
  model: z.string().optional(),
  hostname: z.string().optional(),
  release: z.object({ version: z.string().optional() }).optional(),
});

export const boardFileReply = z.object({ system: z.object({ label_macaddr: z.string().optional() }).optional() });

export const infoReply = z.object({
  uptime: z.number(),
  localtime: z.number().optional(),
  memory: z.object({ total: z.number(), free: z.number(), available: z.number().optional() }).optional(),
});

export const featuresReply = z.object({ hostapd: z.object({ sae: z.boolean().optional() }).optional() });

export const serviceReply = z.record(
  z.string(),
  z.object({ enabled: z.boolean().optional(), running: z.boolean().optional() }),
);

export const fileReply = z.object({ data: z.string() });

export const execReply = z.object({ code: z.number(), stdout: z.string().default(''), stderr: z.string().default('') });

export const zonesReply = z.record(z.string(), z.object({ tzstring: z.string() }));

export const portsReply = z.object({ result: z.array(z.object({ device: z.string() })) });

export const logReply = z.object({ log: z.array(z.object({ msg: z.string(), time: z.number() })) });

export const timeReply = z.object({ result: z.number() });

export const listReply = z.object({
  entries: z.array(z.object({ name: z.string(), size: z.number(), mtime: z.number(), inode: z.number() }).partial()),
});
export type ListedFile = z.infer<typeof listReply>['entries'][number];
