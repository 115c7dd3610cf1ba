import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const tab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', { name, exact: true });

/** Screens beneath the open one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
