import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// US Letter, in points. iOS takes its margins from here, and Android from the page's own CSS.
const PAGE = { width: 612, height: 792, margins: { top: 43, right: 43, bottom: 43, left: 43 } };

export async function sharePdf({ html, fileName }) {
  const { uri } = await printToFileAsync({ html, ...PAGE });
  const named = new File(Paths.cache, `${fileName}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
}
