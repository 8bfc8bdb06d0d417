// The owner's moves that several kinds of step share.

/** Reviews and pushes. `mark` is text that a device holds only if it has the change. */
export async function push(shop, phone, what, { change, mark = undefined }) {
  const { judge } = shop;
  const { result: plan, error } = await shop.told(phone, what, (api) => api.plan(change));
  if (error && mark) judge.attempts.push({ mark, states: new Map(), isRefused: true });
  if (!plan || plan.changes.length === 0) return;
  const words = [...plan.changes, ...plan.warnings, plan.phoneCut?.message ?? ''].join(' ');
  if (change.kind === 'renameDevice') return void (await shop.told(phone, words, (api) => api.push(plan)));

  const earlier = phone.attempt;
  // Where only allowed clients may join, a device lists no blocked one.
  const leavesNoMark = change.kind === 'setRule' && phone.api.getConfig().allowedOnly;
  const attempt = judge.begin(phone, change, plan, leavesNoMark ? undefined : mark);
  const pushed = await shop.told(phone, words, (api) => api.push(plan));
  attempt.isRefused = Boolean(pushed.error);
  // A push that was never stored leaves the earlier one to Retry and Undo.
  await phone.open();
  if (phone.api.getPush()?.id !== plan.id) phone.attempt = earlier;
  judge.hear(phone);
}

export const repair = (shop, phone, devices) =>
  push(shop, phone, `restore ${devices.map(({ name }) => name)}`, {
    change: { kind: 'repair', deviceIds: devices.map((device) => phone.listing(device).id) },
  });

export const editOf = (network, fields) => ({
  kind: 'saveNetwork',
  draft: { ...network, ...fields },
  existing: { id: network.id, opened: network },
});

export function newKey(shop, network) {
  const passphrase = shop.newSecret();
  return { change: editOf(network, { passphrase }), mark: passphrase };
}

export const signIn = (shop, phone, password) =>
  shop.told(phone, `sign in with ${password}`, (api) => api.signIn({ username: 'owner', password }));

/** Polls until nothing has been written or learnt for two polls, and returns whether that came about. */
export async function calmDown(shop, phones) {
  const { lab } = shop;
  const isWriting = () =>
    lab.devices.some((device) => device.applyPending || (device.powered && device.reloading)) ||
    phones.some(({ api }) => api.getPush()?.running);
  const files = () =>
    JSON.stringify([
      lab.devices.map((device) => [device.saved('wireless'), device.saved('luci')]),
      phones.map(({ api }) => api.getConfig()),
    ]);
  for (let calmPolls = 0, polls = 0; polls < 45; polls += 1) {
    const before = !isWriting() && files();
    for (const phone of phones) {
      phone.inForeground = false;
      phone.getOnline();
      phone.poll();
    }
    await shop.wait(10);
    calmPolls = !isWriting() && files() === before ? calmPolls + 1 : 0;
    if (calmPolls === 2) return true;
  }
  shop.judge.object('the site never comes to rest');
  return false;
}
