// The parts of OpenWISP's replies that the app reads. Parsing drops the rest, a device's secret key included.
import { z } from 'zod';

const text = z.string().catch('');
const figure = z.number().optional().catch(undefined);

export const OPENWRT_BACKEND = 'netjsonconfig.OpenWrt';

export const tokenReply = z.object({ token: z.string().min(1) });
export const organizationRow = z.object({ id: z.string(), name: z.string(), is_active: z.boolean().catch(true) });

export const deviceRow = z.object({
  id: z.string(),
  name: z.string(),
  mac_address: text,
  last_ip: text,
  management_ip: text,
  model: text,
  os: text,
  config: z.object({ status: z.string(), backend: text }).nullable().catch(null),
  monitoring: z.object({ status: z.string() }).catch({ status: 'unknown' }),
});
export type DeviceRow = z.infer<typeof deviceRow>;

const freeForm = z.record(z.string(), z.unknown());

export const deviceConfigReply = z.object({
  config: z
    .object({
      status: z.string(),
      backend: z.string(),
      templates: z.array(z.string()),
      context: freeForm.catch({}),
      config: z.looseObject({ files: z.array(z.looseObject({ path: z.string() })).optional() }),
    })
    .nullable(),
});

export const templateRow = z.object({ id: z.string(), name: z.string(), notes: text, config: freeForm.catch({}) });
export type TemplateRow = z.infer<typeof templateRow>;

export const sessionRow = z.object({ device: text, ssid: text, client: z.object({ mac_address: z.string() }) });

export const notificationRow = z.object({
  id: z.string(),
  level: text,
  message: text,
  description: text,
  unread: z.boolean(),
  timestamp: z.string().refine((time) => !Number.isNaN(Date.parse(time))),
  target_url: text,
});
export type NotificationRow = z.infer<typeof notificationRow>;

export const commandReply = z.object({ id: z.string(), status: z.string(), output: text });

const reportedInterface = z.object({
  name: z.string(),
  type: text,
  up: z.boolean().catch(false),
  speed: text,
  statistics: z.object({ rx_bytes: figure, tx_bytes: figure }).optional(),
  wireless: z
    .object({
      ssid: text,
      mode: text,
      channel: figure,
      frequency: figure,
      clients: z.array(z.unknown()).catch([]),
    })
    .optional(),
});

/** What a device last told the dashboard. Any part may be missing. */
const deviceReport = z.object({
  general: z.object({ uptime: figure, local_time: figure }).optional(),
  resources: z
    .object({
      cpus: figure,
      load: z.array(z.number()).catch([]),
      memory: z.object({ total: z.number(), free: z.number(), buffered: figure, cached: figure }).optional(),
    })
    .optional(),
  interfaces: z.array(reportedInterface).catch([]),
});
export type DeviceReport = z.infer<typeof deviceReport>;

export const monitoringReply = z.object({ data: deviceReport.nullable().catch(null) });
