import { AdminDirectoryRow, BusinessQueueRow } from '@/features/directory/components/AdminRows';
import { AdminBusinessesScreen } from '@/features/directory/screens/AdminBusinessesScreen';
import { BusinessDetailScreen } from '@/features/directory/screens/BusinessDetailScreen';
import { AdminBusinessFormScreen, BusinessFormScreen } from '@/features/directory/screens/BusinessFormScreen';
import { BusinessOwnerPickerScreen } from '@/features/directory/screens/BusinessOwnerPickerScreen';
import { DirectorySegment } from '@/features/directory/screens/DirectorySegment';
import { JobDetailScreen } from '@/features/jobs/screens/JobDetailScreen';
import { JobFormScreen } from '@/features/jobs/screens/JobFormScreen';
import { JobsSegment } from '@/features/jobs/screens/JobsSegment';
import { openScreen, openTab } from '@/lib/routes/navigation';

import { ACTIVE_MEMBERS, ADMINS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const listingsModule: NavigationModule = {
  communitySegments: [
    { name: 'jobs', labelKey: 'jobs.title', getComponent: () => JobsSegment },
    { name: 'directory', labelKey: 'directory.title', getComponent: () => DirectorySegment },
  ],
  screens: {
    JobDetail: { path: 'jobs/:jobId', audiences: ACTIVE_MEMBERS, getComponent: () => JobDetailScreen },
    JobForm: { path: 'job-form', audiences: ACTIVE_MEMBERS, getComponent: () => JobFormScreen },
    BusinessDetail: {
      path: 'businesses/:businessId',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => BusinessDetailScreen,
    },
    BusinessForm: {
      path: 'business-form',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => BusinessFormScreen,
    },
    AdminBusinesses: {
      path: 'admin/businesses',
      audiences: ADMINS,
      getComponent: () => AdminBusinessesScreen,
    },
    BusinessOwnerPicker: {
      path: 'admin/business-owner',
      audiences: ADMINS,
      getComponent: () => BusinessOwnerPickerScreen,
    },
    AdminBusinessForm: {
      path: 'admin/business-form',
      audiences: ADMINS,
      getComponent: () => AdminBusinessFormScreen,
    },
  },
  slots: { adminQueueRows: [() => BusinessQueueRow], adminManagementRows: [() => AdminDirectoryRow] },
  destinations: {
    business({ businessId }) {
      openTab('Community', { segment: 'directory' });
      openScreen('BusinessDetail', { businessId });
    },
  },
};
