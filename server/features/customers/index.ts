import { mergeCustomers } from '@/domain/customers/merge';
import { customerEndpoints } from '@contracts/customers';
import { router } from '../../http/serve';
import type { Feature } from '../../services';

export const customersFeature: Feature = {
  routes(app, services) {
    router(app, services)(customerEndpoints.merge, 'customers:manage', (input, call) =>
      services.writer.asMember(call, (tx) => tx.run(mergeCustomers(input))),
    );
  },
};
