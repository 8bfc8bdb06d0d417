import type { UbusCall, UbusReply } from '../rpc/ubus';

export type ReplyTo = (call: UbusCall | undefined) => UbusReply | undefined;

/** Calls that ride in a poll's request, and what their replies mean. */
export interface Check<Finding> {
  calls: (UbusCall | undefined)[];
  read(replyTo: ReplyTo): Finding;
}

export const callsOf = (...checks: (Check<unknown> | undefined)[]): UbusCall[] =>
  checks.flatMap((check) => check?.calls ?? []).filter((call) => call !== undefined);

export const repliesTo =
  (calls: UbusCall[], replies: UbusReply[]): ReplyTo =>
  (call) =>
    call && replies[calls.indexOf(call)];
