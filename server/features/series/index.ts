import { need } from '@/domain/records/steps';
import { createSeries, repeatJob } from '@/domain/series/create';
import { planEdit, planEnd, planHandOver, planPause, planPrices, planResume } from '@/domain/series/edits';
import { planWholeDay } from '@/domain/series/wholeDay';
import { seriesEndpoints } from '@contracts/series';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { keepSeriesAhead } from './keepAhead';
import { planned } from './planned';

export const seriesFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { writer } = services;

    serve(seriesEndpoints.create, 'jobs:manage', (input, call) =>
      writer.asMember(call, (tx, context) => tx.run(createSeries(input, context))),
    );

    serve(seriesEndpoints.repeatJob, 'jobs:manage', ({ id, repeat }, call) =>
      writer.asMember(call, async (tx, context) => {
        const job = await tx.run(need('jobs', id));
        return (await tx.run(repeatJob(job, repeat, context))).series;
      }),
    );

    serve(seriesEndpoints.edit, 'jobs:manage', planned(services, planEdit));
    serve(seriesEndpoints.pause, 'jobs:manage', planned(services, planPause));
    serve(seriesEndpoints.resume, 'jobs:manage', planned(services, planResume));
    serve(seriesEndpoints.end, 'jobs:manage', planned(services, planEnd));
    serve(seriesEndpoints.handOver, 'jobs:manage', planned(services, planHandOver));
    serve(seriesEndpoints.setPrices, 'jobs:manage', planned(services, planPrices));
    serve(seriesEndpoints.wholeDay, 'jobs:manage', planned(services, planWholeDay));
  },

  tasks: (services) => ({ keepSeriesAhead: (payload) => keepSeriesAhead(services, payload) }),

  cron: ['20 * * * * keepSeriesAhead'],
};
