import { placeCall } from '../../../src/services/calls/placeCall';

function createDependencies(telephonyOverrides = {}) {
  const events = [];
  const telephony = {
    acceptsServiceCodes: true,
    requestDirectCallPermission: async () => true,
    startDirectCall: async (url) => {
      events.push(`direct ${url}`);
    },
    openCallPrompt: async (url) => {
      events.push(`prompt ${url}`);
      return 'opened';
    },
    ...telephonyOverrides,
  };
  return { events, telephony, recordCall: () => events.push('record') };
}

const rejectRequest = () => Promise.reject(new Error('Request failed'));

test('records the call, then calls directly with permission', async () => {
  const dependencies = createDependencies();

  await placeCall(dependencies, '4155550142');

  expect(dependencies.events).toEqual(['record', 'direct tel:4155550142']);
});

test.each([
  ['the permission is refused', { requestDirectCallPermission: async () => false }],
  ['the permission request fails', { requestDirectCallPermission: rejectRequest }],
  ['the direct call fails', { startDirectCall: rejectRequest }],
])('opens the prompt when %s', async (_condition, overrides) => {
  const dependencies = createDependencies(overrides);

  await placeCall(dependencies, '4155550142');

  expect(dependencies.events).toEqual(['record', 'prompt tel:4155550142']);
});

test.each(['911', '10086,1234567', '*21*4155550142'])(
  'opens the prompt for %s without asking for permission',
  async (dialString) => {
    const requestDirectCallPermission = jest.fn();
    const dependencies = createDependencies({ requestDirectCallPermission });

    await placeCall(dependencies, dialString);

    expect(dependencies.events).toEqual(['record', `prompt tel:${dialString}`]);
    expect(requestDirectCallPermission).not.toHaveBeenCalled();
  },
);

test('reports a cancelled prompt as cancelled', async () => {
  const dependencies = createDependencies({ openCallPrompt: async () => 'cancelled' });

  expect((await placeCall(dependencies, '911')).outcome).toBe('cancelled');
});

test('reports a prompt that fails as unavailable', async () => {
  const dependencies = createDependencies({ openCallPrompt: rejectRequest });

  expect((await placeCall(dependencies, '911')).outcome).toBe('unavailable');
});

test('neither records nor dials a service code that the system refuses', async () => {
  const dependencies = createDependencies({ acceptsServiceCodes: false });

  const { outcome } = await placeCall(dependencies, '*123#');

  expect(outcome).toBe('serviceCodeRefused');
  expect(dependencies.events).toEqual([]);
});

test.each(['', '+', ',12'])('neither records nor dials "%s"', async (dialString) => {
  const dependencies = createDependencies();

  const { outcome } = await placeCall(dependencies, dialString);

  expect(outcome).toBe('invalidNumber');
  expect(dependencies.events).toEqual([]);
});

test('still calls when the record cannot be stored', async () => {
  const { events, telephony } = createDependencies();
  const recordCall = () => {
    throw new Error('database or disk is full');
  };

  const result = await placeCall({ telephony, recordCall }, '911');

  expect(result).toEqual({ outcome: 'opened', hasRecordFailed: true });
  expect(events).toEqual(['prompt tel:911']);
});
