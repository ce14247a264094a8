import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactRow, ListField } from '../../services/contacts/contactFields';
import type { ContactFormValues } from '../../services/contacts/contactForm';
import {
  ADDRESS_LABELS,
  EMAIL_LABELS,
  PHONE_LABELS,
  WEBSITE_LABELS,
} from '../../services/contacts/labels';
import { EditorActionRow } from './EditorActionRow';
import { ADDRESS_PARTS } from './fieldOrder';
import { FormField } from './FormField';
import { LabelField } from './LabelField';

interface ListDefinition {
  icon: IconName;
  labels: readonly string[];
  createRow: (label: string) => ContactRow;
}

const LIST_DEFINITIONS: Record<ListField, ListDefinition> = {
  phones: {
    icon: 'phone-plus-outline',
    labels: PHONE_LABELS,
    createRow: (label) => ({ label, number: '' }),
  },
  emails: {
    icon: 'email-plus-outline',
    labels: EMAIL_LABELS,
    createRow: (label) => ({ label, address: '' }),
  },
  addresses: {
    icon: 'map-marker-plus-outline',
    labels: ADDRESS_LABELS,
    createRow: (label) => ({
      label,
      street: '',
      city: '',
      region: '',
      postalCode: '',
      country: '',
    }),
  },
  websites: {
    icon: 'link-plus',
    labels: WEBSITE_LABELS,
    createRow: (label) => ({ label, url: '' }),
  },
};

/** The phone, email, address or website rows of the form. */
export function RowListCard({ list }: { list: ListField }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ContactFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: list });
  const { icon, labels, createRow } = LIST_DEFINITIONS[list];

  function appendRow(): void {
    const usedLabels = getValues(list).map((row) => row.label);
    append(createRow(labels.find((label) => !usedLabels.includes(label)) ?? 'other'));
  }

  return (
    <RowCard>
      {fields.map(({ id }, index) => {
        const rowName = t('editor.rowName', {
          name: t(`fields.${list}`),
          position: index + 1,
        });
        return (
          <View key={id}>
            <View style={styles.header}>
              <LabelField list={list} index={index} rowName={rowName} standardLabels={labels} />
              <IconButton
                icon="minus-circle-outline"
                color="destructive"
                label={t('editor.removeRow', { row: rowName })}
                onPress={() => remove(index)}
              />
            </View>
            <View style={styles.inputs}>
              <RowInputs list={list} index={index} rowName={rowName} />
            </View>
          </View>
        );
      })}
      <EditorActionRow icon={icon} title={t(`editor.addRow.${list}`)} onPress={appendRow} />
    </RowCard>
  );
}

interface RowInputsProps {
  list: ListField;
  index: number;
  rowName: string;
}

function RowInputs({ list, index, rowName }: RowInputsProps): ReactElement | ReactElement[] {
  const { t, language } = useTranslation();
  const inputProps = { label: rowName, isLabelHidden: true, autoCapitalize: 'none' } as const;
  switch (list) {
    case 'phones':
      return <FormField {...inputProps} name={`phones.${index}.number`} keyboardType="phone-pad" />;
    case 'emails':
      return (
        <FormField {...inputProps} name={`emails.${index}.address`} keyboardType="email-address" />
      );
    case 'websites':
      return <FormField {...inputProps} name={`websites.${index}.url`} keyboardType="url" />;
    case 'addresses':
      return ADDRESS_PARTS[language].map((part) => (
        <FormField
          key={part}
          name={`addresses.${index}.${part}`}
          label={t(`fields.${part}`)}
          autoCapitalize={part === 'postalCode' ? 'characters' : 'words'}
        />
      ));
  }
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    paddingTop: 4,
  },
  inputs: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
