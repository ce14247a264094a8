import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ScrollContent } from '../../../components/ScrollContent';
import { useTranslation } from '../../../components/TranslationContext';
import { getTrialDigits } from '../../../services/tagging/tagTrial';
import { ContactAvatar } from '../../shared/ContactAvatar';
import type { TrialAttempt } from './useTagTrial';

/** Shows the digits to type in the system dialer. */
export function TrialQuestion({ attempt }: { attempt: TrialAttempt }): ReactElement {
  const { t } = useTranslation();
  const { target, ruleSet } = attempt;
  return (
    <ScrollContent>
      <View style={styles.content}>
        <Card style={styles.card}>
          <AppText color="secondaryText" isCentered>
            {t('tagging.trial.checkTitle')}
          </AppText>
          <AppText
            variant="display"
            color="accent"
            isCentered
            isNumeric
            maxFontSizeMultiplier={1}
            style={styles.digits}
          >
            {getTrialDigits(target, ruleSet)}
          </AppText>
        </Card>
        <View style={styles.question}>
          <ContactAvatar contact={target.contact} size={64} />
          <AppText role="heading" variant="title" isCentered>
            {t('tagging.trial.question', { name: target.name.displayName })}
          </AppText>
        </View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 28 },
  card: { paddingVertical: 28 },
  digits: { fontWeight: '700', letterSpacing: 2 },
  question: { alignItems: 'center', gap: 12 },
});
