import type { ReactElement } from 'react';

import { DuplicatesScreen } from '../screens/duplicates/DuplicatesScreen';
import { MergeDetailsScreen } from '../screens/duplicates/MergeDetailsScreen';
import { MergeReviewScreen } from '../screens/duplicates/MergeReviewScreen';
import { StatisticsContactsScreen } from '../screens/statistics/StatisticsContactsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import type { ReviewReason } from '../services/duplicates/duplicateGroup';
import { Stack } from './Stack';

export type DuplicatesRoutes = {
  Duplicates: undefined;
  MergeReview: { contactIds: string[]; reviewReason: ReviewReason | null };
  MergeDetails: { operationId: number };
  Statistics: undefined;
  StatisticsContacts: { label: string; contactIds: string[] };
};

export function renderDuplicatesRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
      <Stack.Screen name="MergeReview" component={MergeReviewScreen} />
      <Stack.Screen name="MergeDetails" component={MergeDetailsScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="StatisticsContacts" component={StatisticsContactsScreen} />
    </Stack.Group>
  );
}
