import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../components/TextField';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactFormValues } from '../../services/contacts/contactForm';
import type { InputName } from './fieldOrder';
import { getFormErrorKey } from './getFormErrorKey';
import { useFocusNextInput } from './useFocusNextInput';

/** Several inputs can resolve the "name, company or phone" error, which `givenName` shows. */
const RULES = { deps: ['givenName' as const] };

export function FormField({
  name,
  ...inputProps
}: TextFieldProps & { name: InputName }): ReactElement {
  const { t } = useTranslation();
  const focusNextInput = useFocusNextInput();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ContactFormValues, InputName>({ name, rules: RULES });
  const returnKeyProps: Partial<TextFieldProps> = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => focusNextInput(name),
  };

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && t(getFormErrorKey(error.message))}
      // Autofill would offer the user's own details for another person's contact.
      autoComplete="off"
      autoCorrect={false}
      autoCapitalize="words"
      {...(inputProps.multiline ? {} : returnKeyProps)}
      {...inputProps}
    />
  );
}
