import { isPhoto } from '@/domain/media/files';
import { mediaEndpoints, uploadQuery } from '@contracts/media';
import { routeOptions, router } from '../../http/serve';
import type { Feature } from '../../services';
import { needVisibleUpload, openUpload } from './read';
import { acceptFiles } from './receive';
import { sweepUploads } from './sweep';
import { takeUpload } from './upload';

export const mediaFeature: Feature = {
  async routes(app, services) {
    const serve = router(app, services);
    await acceptFiles(app);

    const upload = routeOptions(mediaEndpoints.upload, 'anyone');
    app.route({
      ...upload,
      schema: {
        ...upload.schema,
        querystring: uploadQuery,
        consumes: ['multipart/form-data'],
        security: [{ session: [] }, {}],
      },
      handler: async (request, reply) => reply.code(201).send(await takeUpload(services, request)),
    });

    serve(mediaEndpoints.download, 'business:use', async ({ key, size = 'full' }, call) => {
      const found = await needVisibleUpload(services.database.db, call, key);
      const content = await openUpload(services.media, found, size);
      call.reply
        .type(found.mimeType)
        .header(
          'Content-Disposition',
          isPhoto(found.mimeType) ? 'inline' : `attachment; filename="${key}.pdf"`,
        );
      return content;
    });
  },
  tasks: (services) => ({ sweepUploads: () => sweepUploads(services) }),
  cron: ['43 3 * * * sweepUploads'],
};
