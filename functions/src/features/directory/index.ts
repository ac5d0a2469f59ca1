import {
  approveBusinessContract,
  deleteBusinessContract,
  hideBusinessContract,
  saveBusinessContract,
} from '@domain/directory/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { approveBusiness } from './approveBusiness';
import { deleteBusiness } from './deleteBusiness';
import { hideBusiness } from './hideBusiness';
import { eraseMemberData, exportMemberData } from './memberData';
import { saveBusiness } from './saveBusiness';

export { syncWithheldBusiness } from './syncWithheldBusiness';
export { hideBusiness };

export const directoryFeature: ServerFeature = {
  callables: [
    implementCallable(saveBusinessContract, saveBusiness),
    implementCallable(deleteBusinessContract, deleteBusiness),
    implementCallable(approveBusinessContract, approveBusiness),
    implementCallable(hideBusinessContract, hideBusiness),
  ],
  exportMemberData,
  eraseMemberData,
};
