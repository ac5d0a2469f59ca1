import { businessCollection } from '@domain/directory/business';
import { jobCollection } from '@domain/jobs/job';

import { SAMPLE_BUSINESSES } from './businesses';
import { SAMPLE_JOBS } from './jobs';
import { writeDocuments, type Seeder } from './seeder';

export const seedListings: Seeder = async ({ firestore }) => {
  await Promise.all([
    writeDocuments(firestore, jobCollection, Object.values(SAMPLE_JOBS)),
    writeDocuments(firestore, businessCollection, Object.values(SAMPLE_BUSINESSES)),
  ]);
};
