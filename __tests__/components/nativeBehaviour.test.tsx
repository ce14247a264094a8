import { fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '../../src/components/AppText';
import { Screen } from '../../src/components/Screen';
import { ScrollContent } from '../../src/components/ScrollContent';
import { Sheet } from '../../src/components/Sheet';
import { ThemeProvider } from '../../src/components/theme/ThemeProvider';
import { TranslationContext } from '../../src/components/TranslationContext';
import { createTranslator } from '../../src/services/i18n/translator';
import { flushUpdates, openTab, pressControl, renderApp } from '../support/renderApp';

function SheetExample({ sheetCount }) {
  return (
    <TranslationContext value={createTranslator('en')}>
      <ThemeProvider colorScheme="light">
        <AppText>Content</AppText>
        {Array.from({ length: sheetCount }, (_, index) => (
          <Sheet key={index} title="Title" />
        ))}
      </ThemeProvider>
    </TranslationContext>
  );
}

describe('content behind a sheet', () => {
  it.each([
    [1, false],
    [0, true],
  ])('with %i of 2 sheets still open, is accessible: %s', async (sheetCount, isAccessible) => {
    render(<SheetExample sheetCount={2} />);
    screen.rerender(<SheetExample sheetCount={sheetCount} />);
    await flushUpdates();
    expect(screen.queryByText('Content') !== null).toBe(isAccessible);
  });
});

describe('ScrollContent', () => {
  it('adds the height of the footer to the clearance above the keyboard', () => {
    render(
      <Screen footer={<AppText>Save</AppText>}>
        <ScrollContent>{null}</ScrollContent>
      </Screen>,
    );
    const getClearance = () => screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset;
    const initialClearance = getClearance();
    fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 76 } } });
    expect(getClearance()).toBe(initialClearance + 76);
  });
});

describe('AppText', () => {
  it('makes `aria-live` text a native live region', () => {
    render(<AppText aria-live="polite">555</AppText>);
    expect(screen.getByText('555')).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});

describe('the theme setting', () => {
  it('overrides the colour scheme of native views', async () => {
    const { device } = await renderApp();
    await openTab('Settings');
    await pressControl(/^Theme/);
    await pressControl('Dark', 'radio');
    expect(device.colorSchemeOverride).toBe('dark');
  });
});
