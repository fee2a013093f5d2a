import { PAPER } from '@ffm/nfe/danfe';
import { printAsync } from 'expo-print';

/** Opens the system's print dialog on A4 paper. From there the user prints, or saves a PDF. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, ...PAPER });
  } catch (error) {
    // iOS reports a dialog that the user closed as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
