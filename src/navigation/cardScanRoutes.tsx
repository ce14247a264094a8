import type { ReactElement } from 'react';

import { CardCameraScreen } from '../screens/cardScan/CardCameraScreen';
import { CardDraftScreen } from '../screens/cardScan/CardDraftScreen';
import { CardScanScreen } from '../screens/cardScan/CardScanScreen';
import { Stack } from './Stack';

export type CardScanRoutes = {
  CardScan: undefined;
  CardCamera: undefined;
  CardDraft: { draftId: number };
};

export function renderCardScanRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="CardScan" component={CardScanScreen} />
      <Stack.Screen name="CardCamera" component={CardCameraScreen} />
      <Stack.Screen name="CardDraft" component={CardDraftScreen} />
    </Stack.Group>
  );
}
