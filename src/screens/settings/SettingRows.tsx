import { useState, type ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { NavigationRow } from '../../components/NavigationRow';
import { OptionSheet } from '../../components/OptionSheet';
import type { Option } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import type { Settings } from '../../services/settings/settings';
import { useAppStore } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';

interface SettingRowProps<Name> {
  name: Name;
  icon: IconName;
  title: string;
  hint?: string;
}

type OptionSettingName = 'language' | 'theme' | 'keyboard' | 'oneHanded' | 'candidateLabel';

type SwitchSettingName = 'hapticsEnabled' | 'showNotes' | 'ratingPromptEnabled';

function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const runAction = useRunAction();
  const value = useAppStore('settings', (state: Settings) => state[name]);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return [value, (newValue) => runAction(() => updateSettings({ [name]: newValue }))];
}

export function OptionSettingRow<Name extends OptionSettingName>({
  name,
  icon,
  title,
  hint,
  options,
}: SettingRowProps<Name> & { options: Option<Settings[Name]>[] }): ReactElement {
  const [value, setValue] = useSetting(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <NavigationRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          message={hint}
          options={options}
          value={value}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SwitchSettingRow({
  name,
  icon,
  title,
  hint,
}: SettingRowProps<SwitchSettingName>): ReactElement {
  const [isOn, setIsOn] = useSetting(name);
  return <SwitchRow icon={icon} title={title} subtitle={hint} isOn={isOn} onChange={setIsOn} />;
}
