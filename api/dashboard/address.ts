import { SiteError } from '@/types/errors';

const fault = (message: string): SiteError => new SiteError('field', message, 'address');

/** Takes an address with or without scheme, port and final slash, or any page of the dashboard pasted whole. */
export function parseDashboardAddress(typed: string): string {
  const [, scheme = 'https', host, port = '443', path = ''] =
    /^(?:([a-z]+):\/\/)?([a-z0-9](?:[a-z0-9._-]*[a-z0-9])?|\[[0-9a-f:]+\])\.?(?::(\d{1,5}))?(\/[\w./~%-]*)?(?:[?#].*)?$/i.exec(
      typed.trim(),
    ) ?? [];
  if (!host || Number(port) < 1 || Number(port) > 65535)
    throw fault('Enter the dashboard’s address, such as wifi.example.com.');
  if (scheme.toLowerCase() !== 'https')
    throw fault('Lanward sends your password only over HTTPS. Enter an address that starts with https://.');
  const folder = path.replace(/\/(admin|api|accounts)(\/.*)?$/i, '').replace(/\/+$/, '');
  return `https://${host.toLowerCase()}${Number(port) === 443 ? '' : `:${Number(port)}`}${folder}`;
}
