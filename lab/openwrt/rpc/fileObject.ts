import { posix } from 'node:path';
import type { Device } from '../Device';
import { asText, asTexts, DENIED, INVALID_ARGUMENT, NO_DATA, NOT_FOUND, OK, TOO_LARGE, type Method } from './call';
import { listFolder } from './fileListing';
import { allows } from './grants';

const MAX_BYTES = 256 * 1024;
const isTooLarge = (text: string): boolean => Buffer.byteLength(text) >= MAX_BYTES;

/** A lightly loaded device with two cores, in hundredths of a second. */
function processorTimes(uptimeMs: number): string {
  const total = Math.floor(uptimeMs / 5);
  const busy = Math.floor(total * 0.07 + 300 * Math.sin(total / 9000));
  return `cpu  ${Math.ceil(busy / 2)} 0 ${Math.floor(busy / 2)} ${total - busy} 0 0 0 0 0 0\nprocs_running 1\n`;
}

export function fileObject(device: Device): Record<string, Method> {
  return {
    read(args, { grants }) {
      if (typeof args.path !== 'string') return INVALID_ARGUMENT;
      const path = posix.normalize(args.path);
      if (!allows(grants, 'file', path, 'read')) return DENIED;
      const data = path === '/proc/stat' ? processorTimes(device.uptimeMs) : device.files.get(path);
      if (data === undefined) return NOT_FOUND;
      if (data === '') return NO_DATA;
      return isTooLarge(data) ? TOO_LARGE : { data };
    },
    write(args, { grants }) {
      const data = asText(args.data);
      if (typeof args.path !== 'string' || data === undefined) return INVALID_ARGUMENT;
      const path = posix.normalize(args.path);
      if (!allows(grants, 'file', path, 'write')) return DENIED;
      if (device.missingFolders.has(posix.dirname(path))) return NOT_FOUND;
      device.files.set(path, (args.append === true ? (device.files.get(path) ?? '') : '') + data);
      return OK;
    },
    list(args, { grants }) {
      if (typeof args.path !== 'string') return INVALID_ARGUMENT;
      const folder = posix.normalize(args.path);
      if (!allows(grants, 'file', folder, 'list')) return DENIED;
      const entries = listFolder(device, folder);
      return entries.length > 0 ? { entries } : NOT_FOUND;
    },
    remove({ path }, { grants }) {
      if (typeof path !== 'string') return INVALID_ARGUMENT;
      if (!allows(grants, 'file', posix.normalize(path), 'write')) return DENIED;
      return device.files.delete(posix.normalize(path)) ? OK : NOT_FOUND;
    },
    exec(args, { grants }) {
      const command = asText(args.command);
      if (command === undefined) return INVALID_ARGUMENT;
      if (args.env !== undefined) return DENIED;
      const program = device.programs.get(command);
      if (!program) return NOT_FOUND;
      const params = asTexts(args.params) ?? [];
      if (![command, [command, ...params].join(' ')].some((line) => allows(grants, 'file', line, 'exec')))
        return DENIED;
      const { code, stdout = '', stderr = '' } = program(params);
      if (isTooLarge(stdout)) return TOO_LARGE;
      return { code, ...(stdout && { stdout }), ...(stderr && { stderr }) };
    },
  };
}
