import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PdfDocument, ReportPorts } from '../../services/report/ports';

/** A4, in points. */
const PAGE_SIZE = { width: 595, height: 842 };
/** iOS ignores the margins of a CSS page rule, and Android ignores these. */
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function sharePdf({ html, fileName }: PdfDocument) {
  // On Android the receiving app reads the file after shareAsync resolves, so each PDF is deleted
  // only when the next one is made.
  const directory = new Directory(Paths.cache, 'reports');
  if (directory.exists) directory.delete();
  directory.create();
  const { uri } = await printToFileAsync({ html, ...PAGE_SIZE, margins: IOS_MARGINS });
  const file = new File(directory, `${fileName}.pdf`);
  new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export function createReportAdapters(): ReportPorts {
  return { sharePdf };
}
