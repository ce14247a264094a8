import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as digitKeyModule from '../../src/screens/dialer/DigitKey';
import { readCallRecords } from '../../src/services/database/callRecordRepository';
import { createCallRecords } from '../support/createCallRecords';
import { createPerson } from '../support/createPerson';
import { createTestEnvironment } from '../support/createTestEnvironment';
import { flushUpdates, launchApp, openTab, pressControl, renderApp } from '../support/renderApp';

const zack = createPerson('Zack Taylor', '(415) 555-0142', { id: 'zack' });
const KEY_LABELS = { '*': 'Star', '#': 'Pound' };

function getKey(character) {
  return screen.getByLabelText(KEY_LABELS[character] ?? character);
}

function typeKeys(characters) {
  for (const character of characters) fireEvent.press(getKey(character));
}

async function holdKey(character) {
  act(() => fireGestureHandler(getByGestureTestId(`key-${KEY_LABELS[character] ?? character}`)));
  await flushUpdates();
}

async function swipeCall(record, translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-call-${record.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await flushUpdates();
}

async function openRecents(numbers) {
  const environment = await createTestEnvironment([zack]);
  const records = createCallRecords(environment.database, numbers);
  await launchApp(environment);
  await openTab('Recents');
  return { ...environment, records };
}

const getTypedNumber = () => screen.getByTestId('typed-number');

afterEach(() => jest.restoreAllMocks());

describe('acceptance checks', () => {
  test('1: typing 98 shows Zack Taylor with Z and T highlighted', async () => {
    await renderApp([zack]);

    await userEvent.press(screen.getByRole('button', { name: '9' }));
    await userEvent.press(screen.getByRole('button', { name: '8' }));

    expect(await screen.findByText('Zack Taylor')).toBeVisible();
    expect(screen.getAllByTestId('highlight').map(({ props }) => props.children)).toEqual([
      'Z',
      'T',
    ]);
  });

  test('6: Create contact opens the editor with the typed number', async () => {
    await renderApp([zack]);
    typeKeys('5550100');

    await pressControl('Create contact');

    expect(await screen.findByDisplayValue('5550100')).toBeVisible();
  });

  test('9: a swipe and Clear all leave "No calls yet"', async () => {
    const { records, database } = await openRecents(['4155550142', '10086', '5550100']);

    await swipeCall(records[1], -200);
    expect(screen.queryByText('10086')).toBeNull();
    await pressControl('Edit');
    await pressControl('Clear all');
    expect(screen.getByText('Clear all 2 calls?')).toBeOnTheScreen();
    await pressControl('Clear all');

    expect(screen.getByText('No calls yet')).toBeVisible();
    expect(readCallRecords(database)).toEqual([]);
  });
});

describe('keypad', () => {
  test('typing renders the digits and the candidates, and no key', async () => {
    const renderKey = jest.spyOn(digitKeyModule, 'DigitKey');
    await renderApp([zack]);
    const renderCountAtRest = renderKey.mock.calls.length;

    typeKeys('98');

    expect(await screen.findByText('Zack Taylor')).toBeVisible();
    expect(renderCountAtRest).toBeGreaterThanOrEqual(12);
    expect(renderKey).toHaveBeenCalledTimes(renderCountAtRest);
  });

  test('long presses type +, pause and wait in place of their keys', async () => {
    await renderApp();

    await holdKey('0');
    typeKeys('1');
    await holdKey('*');
    await holdKey('#');

    expect(getTypedNumber()).toHaveTextContent('+1,;');
  });

  test('a long press after other input types the digit and starts no quick dial', async () => {
    await renderApp();
    typeKeys('2');

    await holdKey('2');

    expect(getTypedNumber()).toHaveTextContent('22');
  });

  test("a screen reader's long press action types the alternate character", async () => {
    await renderApp();

    fireEvent(getKey('0'), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

    expect(getTypedNumber()).toHaveTextContent('+');
  });

  test('a key press plays one haptic', async () => {
    const { device } = await renderApp();

    typeKeys('5');

    expect(device.hapticCount).toBe(1);
  });

  test('a number of more than 20 digits is dialled whole', async () => {
    const { device } = await renderApp();
    device.clipboardText = '1234567890123456789012345';
    await pressControl('Paste');

    await pressControl('Call');

    expect(device.callPromptUrls).toEqual(['tel:1234567890123456789012345']);
  });
});

describe('calling', () => {
  test('a device that cannot call says so', async () => {
    const { device } = await renderApp();
    device.callPromptResult = 'unavailable';
    typeKeys('911');

    await pressControl('Call');

    expect(await screen.findByText('This device can’t make phone calls.')).toBeOnTheScreen();
  });

  test('a cancelled prompt keeps the number and shows no error', async () => {
    const { device } = await renderApp();
    device.callPromptResult = 'cancelled';
    typeKeys('911');

    await pressControl('Call');

    expect(getTypedNumber()).toHaveTextContent('911');
    expect(screen.queryByText(/can’t|couldn’t/)).toBeNull();
  });

  test('Call in Details skips a phone row without digits', async () => {
    const phones = [{ label: 'home', number: 'n/a' }, ...zack.phones];
    const { device } = await renderApp([{ ...zack, phones }]);
    typeKeys('98');
    await pressControl('Details for match 1');

    await pressControl('Call');

    expect(device.callPromptUrls).toEqual(['tel:4155550142']);
  });

  test('a refused service code can be copied', async () => {
    const { device } = await renderApp();
    typeKeys('*123#');
    await pressControl('Call');

    await pressControl('Copy');

    expect(device.clipboardText).toBe('*123#');
  });
});

describe('Recents', () => {
  test('a short swipe deletes nothing', async () => {
    const { records, database } = await openRecents(['10086']);

    await swipeCall(records[0], -40);

    expect(readCallRecords(database)).toHaveLength(1);
  });

  test('a device that cannot text says so', async () => {
    const { device } = await openRecents(['4155550142']);
    device.canOpenUrls = false;
    await pressControl('Options for Zack Taylor');

    await pressControl('Send a text');

    expect(await screen.findByText('This device can’t send text messages.')).toBeOnTheScreen();
  });
});
