import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import { nothingHere } from '../../http/errors';
import { routeOptions } from '../../http/serve';
import { getRecord } from '../../records/select';
import type { Services } from '../../services';
import { readMedia } from '../media/read';

/** Twice the size at which a page draws it. Even the thumbnail could take a page past its 70 KB. */
const SIZE = { width: 192, height: 88, fit: 'inside' } as const;

/** The one upload that anyone may fetch. Its address holds its key, so it can be kept for good. */
export function serveLogos(app: FastifyInstance, services: Services): void {
  app.route<{ Params: { id: string; key: string } }>({
    ...routeOptions(
      { route: 'GET /public/logos/:id/:key', summary: "A business's logo, for its public pages" },
      'anyone',
    ),
    async handler({ params: { id, key } }, reply) {
      const business = await getRecord({ db: services.database.db, businessId: id }, 'businesses', id);
      if (business?.logoKey !== key) throw nothingHere();
      const { bytes } = await readMedia(services, id, key, 'thumb');
      const logo = await sharp(bytes).resize(SIZE).webp().toBuffer();
      return reply
        .type('image/webp')
        .header('Cache-Control', 'public, max-age=31536000, immutable')
        .send(logo);
    },
  });
}
