import type { Page } from '@playwright/test';

export const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
