import { useState, type ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { useTranslation } from './TranslationContext';

interface TextPromptSheetProps {
  title: string;
  label: string;
  initialValue?: string;
  isMultiline?: boolean;
  /** Receives the trimmed text. Returning an error message keeps the sheet open with the text. */
  onSubmit: (text: string) => string | void;
  onClose: () => void;
}

export function TextPromptSheet(props: TextPromptSheetProps): ReactElement {
  const [isEdited, setIsEdited] = useState(false);
  return (
    <Sheet
      title={props.title}
      // A stray tap on the backdrop must not discard typed text.
      onClose={isEdited ? undefined : props.onClose}
      footer={<TextPromptForm {...props} onEdit={() => setIsEdited(true)} />}
    />
  );
}

/** Holds the text inside the portal, where it updates in the same render as the input. */
function TextPromptForm({
  label,
  initialValue = '',
  isMultiline = false,
  onSubmit,
  onClose,
  onEdit,
}: TextPromptSheetProps & { onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();

  function submitText(): void {
    try {
      const submitError = onSubmit(text.trim());
      if (submitError) setError(submitError);
      else onClose();
    } catch {
      setError(t('errors.unexpected'));
    }
  }

  return (
    <>
      <TextField
        autoFocus
        label={label}
        value={text}
        error={error}
        multiline={isMultiline}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
          onEdit();
        }}
        onSubmitEditing={isMultiline ? undefined : submitText}
      />
      <Button label={t('common.save')} onPress={submitText} style={{ marginTop: 8 }} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
