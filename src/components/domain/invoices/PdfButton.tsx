import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import type { InvoiceView } from '@/domain/invoices/view';
import { useAction } from '@/hooks/useAction';
import { useBusiness } from '@/hooks/useSession';
import { invoicePdf } from '@/services/device/invoicePdf';
import { saveFile } from '@/services/device/saveFile';
import { photoDataUrl } from '@/services/media';

/** Made on the device from what it holds, with or without a connection. */
export function PdfButton({ view }: { view: InvoiceView }): ReactNode {
  const { logoKey } = useBusiness();
  const { run, busy } = useAction(async () => {
    const content = await invoicePdf(view, logoKey ? await photoDataUrl(logoKey) : undefined);
    await saveFile({ name: view.fileName, mimeType: 'application/pdf', content });
  });
  return (
    <Button kind="secondary" icon="download-outline" label="PDF" busy={busy} onPress={run} className="grow" />
  );
}
