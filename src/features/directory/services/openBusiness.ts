import { cacheDocument } from '@/hooks/useCachedDocument';
import { openScreen } from '@/lib/routes/navigation';
import { businessCollection, type Business } from '@domain/directory/business';

export function openBusiness(business: Business): void {
  cacheDocument(businessCollection, business.id, business);
  openScreen('BusinessDetail', { businessId: business.id });
}
