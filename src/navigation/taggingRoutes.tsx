import type { ReactElement } from 'react';

import { BackupsScreen } from '../screens/tagging/backups/BackupsScreen';
import { BatchWriteScreen } from '../screens/tagging/batch/BatchWriteScreen';
import { ClearTagsScreen } from '../screens/tagging/clear/ClearTagsScreen';
import { OperationDetailsScreen } from '../screens/tagging/history/OperationDetailsScreen';
import { OperationHistoryScreen } from '../screens/tagging/history/OperationHistoryScreen';
import { OperationSummaryScreen } from '../screens/tagging/history/OperationSummaryScreen';
import { RuleEditorScreen } from '../screens/tagging/rules/RuleEditorScreen';
import { RulesScreen } from '../screens/tagging/rules/RulesScreen';
import { TagSettingsScreen } from '../screens/tagging/single/TagSettingsScreen';
import { TagTrialScreen } from '../screens/tagging/trial/TagTrialScreen';
import type { RuleSetFields } from '../services/tagging/ruleSet';
import { Stack } from './Stack';

export type TaggingRoutes = {
  BatchWrite: undefined;
  TagTrial: undefined;
  Rules: undefined;
  /** Without `ruleSetId`, saving creates a rule set. */
  RuleEditor: { ruleSetId?: number; fields?: RuleSetFields };
  Backups: undefined;
  OperationHistory: undefined;
  OperationDetails: { operationId: number };
  OperationSummary: { operationId: number };
  ClearTags: undefined;
  TagSettings: { contactId: string };
};

export function renderTaggingRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="BatchWrite" component={BatchWriteScreen} />
      <Stack.Screen name="TagTrial" component={TagTrialScreen} />
      <Stack.Screen name="Rules" component={RulesScreen} />
      <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
      <Stack.Screen name="Backups" component={BackupsScreen} />
      <Stack.Screen name="OperationHistory" component={OperationHistoryScreen} />
      <Stack.Screen name="OperationDetails" component={OperationDetailsScreen} />
      <Stack.Screen name="OperationSummary" component={OperationSummaryScreen} />
      <Stack.Screen name="ClearTags" component={ClearTagsScreen} />
      <Stack.Screen name="TagSettings" component={TagSettingsScreen} />
    </Stack.Group>
  );
}
