import { File, Paths } from 'expo-file-system';

import { files } from '@services/device/files';

function createPrintedFile(content = 'pdf') {
  const file = new File(Paths.cache, 'Print', 'printed.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

afterEach(() => files.deleteDirectory('ana'));

test('moves a file into a directory that does not exist yet', async () => {
  await files.moveFile(createPrintedFile().uri, 'ana/sale/contract.pdf');

  expect(await files.hasFile('ana/sale/contract.pdf')).toBe(true);
});

test('overwrites an existing file', async () => {
  await files.moveFile(createPrintedFile('pending').uri, 'ana/contract.pdf');

  await files.moveFile(createPrintedFile('numbered').uri, 'ana/contract.pdf');

  expect(await new File(files.getUri('ana/contract.pdf')).text()).toBe('numbered');
});

test('lists the names in a directory', async () => {
  await files.moveFile(createPrintedFile().uri, 'ana/contract.pdf');

  expect(await files.listDirectory('ana')).toEqual(['contract.pdf']);
});

test('lists nothing for an absent directory', async () => {
  expect(await files.listDirectory('absent')).toEqual([]);
});

test('deletes a directory with its content', async () => {
  await files.moveFile(createPrintedFile().uri, 'ana/sale/contract.pdf');

  await files.deleteDirectory('ana');

  expect(await files.hasFile('ana/sale/contract.pdf')).toBe(false);
});

test('clears PDFs left in the print cache', async () => {
  const file = createPrintedFile();

  await files.clearCache();

  expect(file.exists).toBe(false);
});
