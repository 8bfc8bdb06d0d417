import type { Device } from '../Device';
import { ofType, textOf } from '../uci/package';
import { asText, asTexts, asWhole, DENIED, INVALID_ARGUMENT, type Method } from './call';
import { allows } from './grants';

export function sessionObject(device: Device): Record<string, Method> {
  return {
    login(args) {
      const [username, password] = [asText(args.username), asText(args.password)];
      if (username === undefined || password === undefined) return INVALID_ARGUMENT;
      device.passwordsReceived.push(password);
      const login = ofType(device.flash.read('rpcd'), 'login').find(
        (section) => textOf(section, 'username') === username && textOf(section, 'password') === '$p$root',
      );
      if (!login || (device.password !== null && password !== device.password)) return DENIED;

      // While an apply is pending, the same user is handed the session that made it.
      const applying = device.sessions.find(device.applier.pending?.sessionId ?? '');
      const groups = (mode: string): string[] => asTexts(login.options.get(mode)) ?? [];
      const session =
        applying?.username === username
          ? applying
          : device.sessions.create(username, groups('read'), groups('write'), asWhole(args.timeout) ?? 300);
      device.sessions.renew(session);
      const { id, timeout, grants } = session;
      return { ubus_rpc_session: id, timeout, expires: timeout, acls: grants, data: { username } };
    },
    access(args, { grants }) {
      const [object, method] = [asText(args.object), asText(args.function)];
      if (object === undefined || method === undefined) return grants;
      return { access: allows(grants, asText(args.scope) ?? 'ubus', object, method) };
    },
  };
}
