import { readFileSync } from 'node:fs';
import { create } from 'fontkit';
import pdfmake from 'pdfmake';
import type { TFontFamilyTypes } from 'pdfmake/interfaces';
import { invoiceDocument } from '@/domain/invoices/paper/pdf';
import type { Typeface } from '@/domain/invoices/paper/typefaces';
import type { InvoiceView } from '@/domain/invoices/view';

/** Parsed once, since parsing is most of an invoice's time. PDFKit takes a parsed font in place of a file. */
function family(folder: string, typeface: Typeface): TFontFamilyTypes {
  const [normal, bold]: unknown[] = ['400Regular', '700Bold'].map((weight) =>
    create(readFileSync(require.resolve(`@expo-google-fonts/${folder}/${weight}/${typeface}_${weight}.ttf`))),
  );
  return { normal, bold } as TFontFamilyTypes;
}

pdfmake.setFonts({
  DMSans: family('dm-sans', 'DMSans'),
  SpaceMono: family('space-mono', 'SpaceMono'),
  NotoSans: family('noto-sans', 'NotoSans'),
} satisfies Record<Typeface, unknown>);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

export const renderPdf = (view: InvoiceView, logo?: string): Promise<Buffer> =>
  pdfmake.createPdf(invoiceDocument(view, logo)).getBuffer();
