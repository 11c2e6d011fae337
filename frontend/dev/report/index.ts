import { printAsync } from 'expo-print';
import { Linking } from 'react-native';
import type { PdfDocument, ReportPorts } from '../../services/report/ports';

/** Shows the document instead of sharing it: in a new browser tab, or in Expo Go's print dialog. */
async function showDocument({ html }: PdfDocument) {
  if (!('document' in globalThis)) return printAsync({ html });
  await Linking.openURL(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export function createReportStandIns(): ReportPorts {
  return { sharePdf: showDocument };
}
