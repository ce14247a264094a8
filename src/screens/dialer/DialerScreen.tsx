import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import type { TabScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { ContactsGate } from '../shared/ContactsGate';
import { LimitedAccessBanner } from '../shared/LimitedAccessBanner';
import { useBackButton } from '../shared/useBackButton';
import { DialerResults } from './DialerResults';
import { KeypadPanel } from './KeypadPanel';

export function DialerScreen({ navigation }: TabScreenProps<'Dialer'>): ReactElement {
  const { dialer } = useStores();
  const [isKeypadHidden, setIsKeypadHidden] = useState(false);

  // The keypad returns on the back button, when its tab is pressed, and when a call clears the input.
  useBackButton(isKeypadHidden, () => setIsKeypadHidden(false));
  useEffect(() => navigation.addListener('tabPress', () => setIsKeypadHidden(false)), [navigation]);
  useEffect(
    () =>
      dialer.subscribe(({ input }, previous) => {
        if (input !== previous.input) setIsKeypadHidden(false);
      }),
    [dialer],
  );

  return (
    <Screen>
      <LimitedAccessBanner style={styles.banner} />
      <View style={styles.results}>
        <ContactsGate>
          <DialerResults onDrag={() => setIsKeypadHidden(true)} />
        </ContactsGate>
      </View>
      <KeypadPanel isHidden={isKeypadHidden} onChangeHidden={setIsKeypadHidden} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  results: { flex: 1, overflow: 'hidden' },
});
