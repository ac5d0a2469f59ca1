import type { BusinessStatus } from '@domain/directory/business';

export type ListingsRoutes = {
  JobDetail: { jobId: string };
  JobForm: { jobId?: string } | undefined;
  BusinessDetail: { businessId: string };
  /** Without `businessId`, a new listing of the signed-in member. */
  BusinessForm: { businessId?: string } | undefined;
  AdminBusinesses: { status?: BusinessStatus } | undefined;
  BusinessOwnerPicker: undefined;
  /** A new listing for `ownerId`, or for no member when it is absent. */
  AdminBusinessForm: { ownerId?: string } | undefined;
};
