import { expect, type Page } from '@playwright/test';

export interface Credentials {
  email: string;
  password: string;
}

export async function openApp(page: Page): Promise<void> {
  await page.goto('/phone.html');
}

export async function submitCredentials(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signIn(
  page: Page,
  credentials: Credentials,
): Promise<void> {
  await openApp(page);
  await submitCredentials(page, credentials);
  await expect(page.getByLabel('Password', { exact: true })).not.toBeAttached();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Keeps files, tokens and the offline switch. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
}

export async function setOffline(
  page: Page,
  isOffline: boolean,
): Promise<void> {
  await page.evaluate(
    isConnected =>
      window.deviceSimulator.networkStatus.setConnected(isConnected),
    !isOffline,
  );
}

export async function setDiskFull(
  page: Page,
  isDiskFull: boolean,
): Promise<void> {
  await page.evaluate(isWriteFailing => {
    window.deviceSimulator.fileStore.isWriteFailing = isWriteFailing;
  }, isDiskFull);
}
