/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { markSvg, palette } from '@/domain/brand';
import { BusinessHead, type PublicBusiness } from './BusinessHead';

const TEXT_FONTS = ['dm-sans-latin-400-normal', 'dm-sans-latin-700-normal'];
/** Named in the page, they come beside the styles instead of a round trip after them. */
const FONTS = { booking: TEXT_FONTS, invoice: [...TEXT_FONTS, 'space-mono-latin-700-normal'] };
const MARK_URL = `data:image/svg+xml,${encodeURIComponent(markSvg())}`;

interface PageProps {
  title: string;
  /** `booking` loads what booking.client.ts is built into: its script, and the styles that it imports. */
  client: keyof typeof FONTS;
  /** Left out where a link leads to no business. Such a page has no script. */
  business?: PublicBusiness;
  children: ComponentChildren;
}

/** What every public page has. The business leads, and Crewlark stays in the footer. */
export function Page({ title, client, business, children }: PageProps): VNode {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={palette.page} />
        <title>{business ? `${title} · ${business.name}` : title}</title>
        <link rel="icon" href={MARK_URL} />
        <link rel="stylesheet" href={`/web/${client}.client.css`} />
        {business && <script defer src={`/web/${client}.client.js`} />}
        {(business ? FONTS[client] : TEXT_FONTS).map((font) => (
          <link key={font} rel="preload" as="font" crossOrigin="anonymous" href={`/web/${font}.woff2`} />
        ))}
      </head>
      <body>
        {business && <BusinessHead business={business} />}
        <main className="stack">{children}</main>
        <footer>
          <img src={MARK_URL} alt="" width={16} height={16} />
          Powered by Crewlark
        </footer>
      </body>
    </html>
  );
}
