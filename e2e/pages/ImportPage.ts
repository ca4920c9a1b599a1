import type {FileChooser} from '@playwright/test';
import type {App} from './App';

type File = Parameters<FileChooser['setFiles']>[0];

export const csvOf = (...lines: string[]): File => ({
  name: 'list.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

export class ImportPage {
  constructor(private readonly app: App) {}

  async choose(file: File): Promise<void> {
    const [chooser] = await Promise.all([
      this.app.page.waitForEvent('filechooser'),
      this.app.press(/^(Choose a file|Another file|选择文件)$/),
    ]);
    await chooser.setFiles(file);
  }
}
