import { printAsync } from 'expo-print';
import type { Printer } from './appServices';

/** The code of the exception with which iOS reports that the user closed the print dialog. */
const DISMISSAL_CODE = 'ERR_PRINT_INCOMPLETE';

export const expoPrinter: Printer = {
  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if ((error as { code?: string }).code !== DISMISSAL_CODE) throw error;
    }
  },
};
