import { printToFileAsync } from 'expo-print';

export interface PdfPrinter {
  /** Lays `html` out on A4 pages, and returns the URI of a temporary PDF file. */
  printToFile(html: string): Promise<string>;
}

// In points.
const A4_SIZE = { width: 595, height: 842 };
// For iOS, which ignores the document's `@page` margins. Android reads only those.
const MARGINS = { top: 56, right: 56, bottom: 56, left: 56 };

export const nativePdfPrinter: PdfPrinter = {
  printToFile: async (html) => (await printToFileAsync({ html, ...A4_SIZE, margins: MARGINS })).uri,
};
