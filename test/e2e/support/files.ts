import type { Download, FileChooser, Page } from '@playwright/test';

export const IMPORT_FIXTURE_DIRECTORY = 'core/src/import/fixtures';

export async function chooseFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  buttonName = 'Choose a file',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await chooser.setFiles(file);
}

export async function downloadExport(page: Page, name: string): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).click(),
  ]);
  return download;
}
