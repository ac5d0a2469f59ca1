import type { Business } from '../directory/business';
import type { Job } from '../jobs/job';
import type { Evidence } from './report';

function joinText(separator: string, ...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(separator);
}

export function createJobEvidence({ title, company, location, description, applyContact }: Job): Evidence {
  const body = joinText('\n\n', joinText(' · ', company, location), description, applyContact);
  return { title, body, imageUrl: null };
}

export function createBusinessEvidence(business: Business): Evidence {
  const { name, description, offer, website, contactEmail, logoUrl } = business;
  const body = joinText('\n\n', description, offer, joinText('\n', website, contactEmail));
  return { title: name, body, imageUrl: logoUrl };
}
