import { printAsync } from 'expo-print';
import { expoPrinter } from './expoPrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function rejectPrinting(code) {
  printAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
}

describe('expoPrinter', () => {
  it('resolves when the user dismisses the iOS print dialog', async () => {
    rejectPrinting('ERR_PRINT_INCOMPLETE');

    await expect(expoPrinter.printPdf('file:///sheet.pdf')).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    rejectPrinting('ERR_PRINTING_JOB_FAILED');

    await expect(expoPrinter.printPdf('file:///sheet.pdf')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});
