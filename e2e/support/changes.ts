// The owner's moves in the change sheet, which every write passes through.
import type { Page } from '@playwright/test';
import type { LabDevice } from '@/lab';
import type { Launched } from './index';

export function changeMoves(page: Page, { stepUntil }: Launched) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const sheet = (name: string) => page.getByRole('dialog', { name });
  const review = sheet('Review the change');
  const snackBar = page.getByText(/^The change is working on/);

  /** Taps Apply in the review, and waits for `result`: by default the snack bar that says all went well. */
  async function apply(result = snackBar, limitSeconds?: number) {
    await stepUntil(review);
    await button('Apply').click();
    await stepUntil(result, limitSeconds);
  }

  return { button, sheet, review, snackBar, apply };
}

export const keysOnAir = (device: LabDevice, ssid: string) => [
  ...new Set(device.onAir().flatMap((network) => (network.ssid === ssid ? network.key : []))),
];
