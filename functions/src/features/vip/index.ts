import { verifyPurchaseContract } from '@domain/vip/contracts';
import { buildMemberSubscriptionsQuery } from '@domain/vip/queries';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';
import { readAllPages } from '@server/lib/firestore';

import { expireSubscriptions } from './expireSubscriptions';
import { receiveStoreNotification } from './receiveStoreNotification';
import { releaseSubscriptions } from './releaseSubscriptions';
import { verifyPurchase } from './verifyPurchase';

export const vipFeature: ServerFeature = {
  callables: [implementCallable(verifyPurchaseContract, verifyPurchase)],
  httpEndpoints: [
    {
      name: 'receiveStoreNotification',
      async handleRequest(dependencies, request, response) {
        response.sendStatus(
          request.method === 'POST' ? await receiveStoreNotification(dependencies, request) : 405,
        );
      },
    },
  ],
  scheduledJobs: [{ name: 'expireSubscriptions', intervalMinutes: 5, run: expireSubscriptions }],
  exportMemberData: async ({ firestore }, { id }) => ({
    subscriptions: await readAllPages(firestore, buildMemberSubscriptionsQuery(id)),
  }),
  eraseMemberData: releaseSubscriptions,
};
