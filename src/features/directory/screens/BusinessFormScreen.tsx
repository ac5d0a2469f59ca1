import type { ReactNode } from 'react';

import type { ScreenProps } from '@/lib/routes';
import { useMember } from '@/lib/session/sessionStore';

import { BusinessForm } from '../components/BusinessForm';
import { BusinessLoader } from '../components/BusinessLoader';

export function BusinessFormScreen({ params }: ScreenProps<'BusinessForm'>): ReactNode {
  const member = useMember();
  if (params?.businessId === undefined) return <BusinessForm ownerId={member.id} />;
  return (
    <BusinessLoader businessId={params.businessId}>
      {(business) => <BusinessForm business={business} ownerId={business.ownerId} />}
    </BusinessLoader>
  );
}

export function AdminBusinessFormScreen({ params }: ScreenProps<'AdminBusinessForm'>): ReactNode {
  return <BusinessForm ownerId={params?.ownerId ?? null} />;
}
