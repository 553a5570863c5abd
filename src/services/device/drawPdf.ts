/** pdfmake in a browser. It is large, so this file is only ever loaded on demand. */
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { Asset } from 'expo-asset';
import pdfmake from 'pdfmake/build/pdfmake';
import type { TFontFamilyTypes } from 'pdfmake/interfaces';
import { invoiceDocument } from '@/domain/invoices/paper/pdf';
import { printable, type Typeface, typefacesFor } from '@/domain/invoices/paper/typefaces';
import type { InvoiceView } from '@/domain/invoices/view';
import { fontFiles } from '@/theme/fontFiles';

const FILES = { ...fontFiles, NotoSans_400Regular, NotoSans_700Bold };

const addressOf = (name: keyof typeof FILES): string =>
  new URL(Asset.fromModule(FILES[name]).uri, window.location.href).href;

const family = (typeface: Typeface): [Typeface, TFontFamilyTypes] => [
  typeface,
  { normal: addressOf(`${typeface}_400Regular`), bold: addressOf(`${typeface}_700Bold`) },
];

export function drawPdf(view: InvoiceView, logo?: string): Promise<Uint8Array> {
  // pdfmake fetches every font that it is told of, used or not.
  pdfmake.setFonts(Object.fromEntries(Object.values(typefacesFor(printable(view))).map(family)));
  return pdfmake.createPdf(invoiceDocument(view, logo)).getBuffer();
}
