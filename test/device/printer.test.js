import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from '@services/device/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const URI = 'file:///cache/Print/1.pdf';

test('creates an A4 PDF with margins', async () => {
  printToFileAsync.mockResolvedValue({ uri: URI });

  const uri = await printer.createPdf('<p>Contract</p>');

  expect(uri).toBe(URI);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Contract</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});

test('treats a dismissed preview as success', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.previewPdf(URI)).resolves.toBeUndefined();
});

test('rejects when the preview cannot open', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_INVALID_URL' });

  await expect(printer.previewPdf(URI)).rejects.toEqual({ code: 'ERR_INVALID_URL' });
});
