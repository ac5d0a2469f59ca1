import { exportGuestListContract, getEventStatisticsContract } from '@domain/dashboard/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { exportGuestList } from './exportGuestList';
import { getEventStatistics } from './getEventStatistics';

export const dashboardFeature: ServerFeature = {
  callables: [
    implementCallable(getEventStatisticsContract, getEventStatistics),
    implementCallable(exportGuestListContract, exportGuestList, { memory: '512MiB' }),
  ],
};
