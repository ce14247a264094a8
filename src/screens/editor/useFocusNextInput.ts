import { createContext, useContext } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ContactFormValues } from '../../services/contacts/contactForm';
import type { InputName } from './fieldOrder';

/** Returns the names of a form's inputs from top to bottom. */
export const InputOrderContext = createContext<() => InputName[]>(() => []);

/** Returns a function that focuses the input below `name`, or closes the keyboard after the last. */
export function useFocusNextInput(): (name: InputName) => void {
  const { setFocus } = useFormContext<ContactFormValues>();
  const getInputNames = useContext(InputOrderContext);
  return (name) => {
    const names = getInputNames();
    const nextName = names[names.indexOf(name) + 1];
    if (nextName) setFocus(nextName);
    else Keyboard.dismiss();
  };
}
