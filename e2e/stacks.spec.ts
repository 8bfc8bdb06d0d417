import { addSwitchStack, STACK_ADDRESS, STACK_LOGIN } from '@/lab/restconf/stack';
import { expect, expectAccessible, test } from './support';

test('acceptance 9: a stack of three is drawn with one active member, and priority 16 is rejected', async ({
  page,
  launch,
}) => {
  const { lab, stepUntil } = await launch({ site: { devices: ['router'] }, path: '/devices' });
  const stack = addSwitchStack(lab);
  const button = (name) => page.getByRole('button', { name });
  await button('Add switch stack').click();
  await page.getByLabel('IP address').fill(STACK_ADDRESS);
  await page.getByLabel('Switch username').fill(STACK_LOGIN.username);
  await page.getByLabel('Switch password').fill('mistyped');
  await button('Add stack').click();
  await expect(page.getByText('The switch refused that username or password')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Switch password').fill(STACK_LOGIN.password);
  await button('Add stack').click();

  const drawing = page.getByRole('img', { name: 'Stack drawing' });
  await expect(drawing.locator('text')).toHaveText(['Unit 1', 'Active', 'Unit 2', 'Standby', 'Unit 3', 'Member']);
  await expect(drawing.locator('path')).toHaveCount(3);
  await expectAccessible(page);

  await button(/Unit 3/).click();
  await page.getByLabel('Priority', { exact: true }).fill('16');
  await expect(page.getByText('Use a whole number from 0 to 15.')).toBeVisible();
  await expect(button('Save')).toBeDisabled();
  await expectAccessible(page);
  await page.getByLabel('Priority', { exact: true }).fill('0');
  await button('Save').click();
  await expect(page.getByText('The switch refused this value')).toBeVisible();
  expect(stack.units[2].priority).toBe(1);

  stack.ringOpen = true;
  await page.getByLabel('Priority', { exact: true }).fill('9');
  await page.getByLabel('Unit number').fill('4');
  await button('Save').click();
  await expect(button(/Unit 3 · priority 9.*Becomes unit 4 after a restart/)).toBeVisible();
  await expect(page.getByText('The cable between units 1 and 3 is down')).toBeVisible();
  expect(stack.units[2]).toMatchObject({ priority: 9, nextUnit: 4 });
  await expectAccessible(page);

  stack.units.pop();
  await stepUntil(() => button(/Unit 3/).isHidden(), 15);
  await expect(drawing.locator('text')).toHaveText(['Unit 1', 'Active', 'Unit 2', 'Standby']);
});
