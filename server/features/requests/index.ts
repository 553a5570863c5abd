/** What a customer reaches through the booking link. */
import { dayOf } from '@/domain/calendar/days';
import { addRequest } from '@/domain/requests/operations';
import { bookingEndpoints } from '@contracts/requests';
import { bookingPage, inactivePage } from '@web/booking/BookingPage';
import { hourlyLimit, networkOf } from '../../http/hourlyLimit';
import { orElsePage, sendPage } from '../../http/page';
import { routeOptions, router } from '../../http/serve';
import type { Feature } from '../../services';
import { needBusinessAt } from '../business/slugs';
import { serveLogos } from './logos';

const limitRequests = hourlyLimit(5, 'booking requests');

export const requestsFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const {
      database: { db },
      writer,
      clock,
    } = services;

    serve(bookingEndpoints.read, 'anyone', async ({ slug }) => {
      const { name, serviceTypes } = await needBusinessAt(db, slug);
      return { name, serviceTypes };
    });

    serve(bookingEndpoints.submit, 'anyone', async ({ slug, ...input }, call) => {
      const business = await needBusinessAt(db, slug);
      return writer.inBusiness(business.id, call, async (tx, context) => {
        await limitRequests(tx.db, `${business.slug} ${networkOf(call.request)}`);
        const { id } = await tx.run(addRequest(input, context));
        return { id };
      });
    });

    app.route<{ Params: { slug: string } }>({
      ...routeOptions({ route: 'GET /book/:slug', summary: 'The booking form' }, 'anyone'),
      errorHandler: orElsePage(inactivePage),
      async handler({ params }, reply) {
        const business = await needBusinessAt(db, params.slug);
        return sendPage(reply, bookingPage(business, dayOf(clock(), business.timeZone)));
      },
    });

    serveLogos(app, services);
  },
};
