import {
  applySettings,
  clearNumber,
  dragRowLeft,
  holdKey,
  seedCalls,
  typeKeys,
  type DemoCall,
} from '../../browserTests/dialerSteps';
import { test } from '../sceneTest';

const MINUTES_PER_DAY = 24 * 60;

const DEMO_CALLS: DemoCall[] = [
  { number: '+14155550142', minutesAgo: 4, note: 'Send the revised freight quote by Friday.' },
  { number: '+8613900001122', minutesAgo: 35 },
  { number: '+12125550188', minutesAgo: 90 },
  { number: '+33639981234', minutesAgo: MINUTES_PER_DAY },
  { number: '+8618600007788', minutesAgo: MINUTES_PER_DAY + 20, note: '周六下午三点，老地方见' },
  { number: '+442079460958', minutesAgo: MINUTES_PER_DAY + 60 },
  { number: '10086', minutesAgo: 3 * MINUTES_PER_DAY },
  { number: '+14155550142', minutesAgo: 3 * MINUTES_PER_DAY + 10 },
  { number: '+12065550117', minutesAgo: 40 * MINUTES_PER_DAY },
];

test('keypad', async ({ app, capture }) => {
  await app.open();
  await capture('dialer-empty');
  await typeKeys(app, '98');
  await capture('dialer-candidates');
  await app.pressButton(app.t('dialer.keypad.options'));
  await capture('dialer-options');
  await app.pressButton(app.t('dialer.keypad.clear'));
  await typeKeys(app, '5');
  await app.pressButton(app.t('dialer.keypad.hide'));
  await app.page.mouse.move(150, 200);
  await app.page.mouse.wheel(0, 9000);
  await capture('dialer-keypad-hidden');
  await app.pressButton(app.t('dialer.keypad.show'));
  await clearNumber(app);
  await holdKey(app, '0');
  await typeKeys(app, '8613912345678');
  await capture('dialer-no-match');
  await holdKey(app, '*');
  await typeKeys(app, '123456789012#');
  await capture('dialer-long-number');
  await app.pressButton(app.t('dialer.call'));
  await capture('dialer-service-code');
});

test('keypad modes', async ({ app, capture }) => {
  await app.open();
  await applySettings(app, { keyboard: 'compact' });
  await typeKeys(app, '97');
  await capture('dialer-compact');
  await applySettings(app, { candidateLabel: 'number', oneHanded: 'right' });
  await typeKeys(app, '97');
  await capture('dialer-compact-one-handed');
  await applySettings(app, { keyboard: 'full', oneHanded: 'left' });
  await typeKeys(app, '629464');
  await capture('dialer-one-handed');
  await app.open({ scenario: 'limited' });
  await capture('dialer-limited');
});

test('quick dial', async ({ app, capture }) => {
  await app.open();
  await holdKey(app, '2');
  await capture('quick-dial-offer');
  await app.pressButton(app.t('dialer.chooseContact'));
  await app.page.getByRole('searchbox').fill('Zack Taylor');
  await app.getRow('Zack Taylor').click();
  await capture('quick-dial-number');
  await app.getSheet().getByRole('button').first().click();
  await app.relaunch();
  await app.pressButton(app.t('dialer.keypad.options'));
  await app.pressButton(app.t('dialer.quickDial.title'));
  const emptyName = app.t('dialer.quickDial.emptySlot');
  await app.pressButton(app.t('dialer.quickDial.slotLabel', { slot: 4, name: emptyName }));
  await capture('quick-dial-pick');
  await app.page.getByRole('searchbox').fill('Maximiliana');
  await app.getRow('Maximiliana').click();
  await capture('quick-dial');
  await app.pressButton(app.t('dialer.quickDial.slotLabel', { slot: 2, name: 'Zack Taylor' }));
  await capture('quick-dial-options');
});

test('recents', async ({ app, capture }) => {
  await app.open();
  await app.openTab('recents');
  await capture('recents-empty');
  await seedCalls(app, DEMO_CALLS);
  await capture('dialer-frequent');
  await app.openTab('recents');
  await capture('recents');
  await dragRowLeft(app, app.getRow('张山').first(), 88);
  await capture('recents-swipe');
  await app.page.mouse.up();
  await app.page.waitForTimeout(500);
  await app.pressButton(app.t('recents.optionsFor', { name: 'Zack Taylor' }));
  await capture('recents-options');
  await app.pressButton(app.t('recents.addNote'));
  await capture('recents-note');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('common.edit'));
  await app.getRow('张山', 'checkbox').click();
  await capture('recents-edit');
  await app.pressButton(app.t('recents.clearAll'));
  await capture('recents-clear');
});
