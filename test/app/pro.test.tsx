import { fireEvent, screen } from '@testing-library/react-native';
import { fillWithSampleTakes } from '../../dev/sampleTakes';
import {
  control,
  happen,
  launch,
  launchAsPro,
  leaveAndReturn,
  phone,
  restart,
  tap,
  wait,
} from './player';

const UNAVAILABLE = 'Store unavailable, try again';
const LOCKED = 'Practice, needs Pro';
const isOn = title => screen.queryByRole('heading', { name: title }) !== null;
const takeRows = () => screen.queryAllByLabelText(/mean .* cents off$/).length;

async function openPaywall(behaviour = 'ok') {
  await launch();
  phone.store.behaviour = behaviour;
  await tap(LOCKED);
}

describe('the store', () => {
  test('gives three prices, and the locked action goes on after buying', async () => {
    await openPaywall();
    expect(
      screen.getAllByText(/^\$/).map(price => price.props.children),
    ).toEqual(['$3.99', '$24.99', '$59.99']);
    await tap(/^Yearly/);
    expect(control('Start Practice')).toBeOnTheScreen();
  });

  test('closed without buying, forgets the action', async () => {
    await openPaywall();
    await tap('Close', 'Settings', 'See what Pro adds', /^Lifetime/);
    expect(
      screen.getByText(/You have Pro, through your lifetime purchase/),
    ).toBeOnTheScreen();
    await tap('Done', 'Back');
    expect(isOn('Truebow')).toBe(true);
  });

  test('failing, offers Retry', async () => {
    await openPaywall('fail');
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    phone.store.behaviour = 'ok';
    await tap('Retry');
    expect(control(/^Monthly/)).toBeEnabled();
  });

  test('slow, still succeeds, and a double tap buys once', async () => {
    const purchase = jest.spyOn(phone.store, 'purchase');
    await openPaywall('slow');
    expect(
      screen.getByLabelText('Asking the store for prices'),
    ).toBeOnTheScreen();
    await wait(3);
    const monthly = control(/^Monthly/);
    await happen(() =>
      [monthly, monthly].forEach(button => fireEvent.press(button)),
    );
    await wait(3);
    expect(purchase).toHaveBeenCalledTimes(1);
    expect(isOn('Practice')).toBe(true);
  });

  test('never answering, times out', async () => {
    await openPaywall('silent');
    await wait(10);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test('refused by the player, changes nothing and says nothing', async () => {
    await openPaywall('refuse');
    await tap(/^Monthly/, 'Close');
    expect(phone.announced).toEqual([]);
    expect(control(LOCKED)).toBeOnTheScreen();
  });

  test.each([
    ['fail', 0],
    ['silent', 90],
  ])(
    'a purchase that meets a store set to %s says so',
    async (behaviour, seconds) => {
      await openPaywall();
      phone.store.behaviour = behaviour;
      await tap(/^Monthly/);
      await wait(seconds);
      expect(
        screen.getByText(/^The purchase did not go through/),
      ).toBeOnTheScreen();
      expect(control(/^Monthly/)).toBeEnabled();
    },
  );

  test.each([
    [null, 'ok', 'No purchases were found for this store account.'],
    ['yearly', 'ok', 'Restored your yearly subscription.'],
    ['yearly', 'fail', UNAVAILABLE],
  ])(
    'Restore, owning %s with the store %s, says what it found',
    async (owned, behaviour, message) => {
      await openPaywall();
      Object.assign(phone.store, { owned, behaviour });
      await tap('Restore purchases');
      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );

  test('a slow "not Pro" does not undo a purchase that overtook it', async () => {
    phone.store.behaviour = 'slow';
    await launch();
    phone.store.behaviour = 'ok';
    await tap('Practice', /^Monthly/);
    await wait(4);
    expect(control('Start Practice')).toBeOnTheScreen();
  });
});

describe('Pro', () => {
  test('holds offline for 7 days that failed checks do not extend, and a lapse loses no take', async () => {
    await fillWithSampleTakes(phone.database, 5);
    await launchAsPro();
    phone.store.behaviour = 'fail';
    await restart({ hoursLater: 7 * 24 - 0.01 });
    await tap('Takes');
    expect(takeRows()).toBe(5);
    await restart({ hoursLater: 0.02 });
    await tap('Takes');
    expect(takeRows()).toBe(3);
    expect(screen.getByText('2 older takes')).toBeOnTheScreen();
    Object.assign(phone.store, { owned: null, behaviour: 'ok' });
    await tap('See every take with Pro', /^Yearly/);
    expect(takeRows()).toBe(5);
  });

  test('shows no lock while an old answer is being renewed', async () => {
    await launchAsPro();
    phone.store.behaviour = 'slow';
    await restart({ hoursLater: 30 * 24 });
    expect(screen.queryByLabelText(LOCKED)).toBeNull();
    await tap('Practice');
    await wait(3);
    expect(isOn('Practice')).toBe(true);
  });

  test('ends on a definite answer, and its settings read as their defaults until it is back', async () => {
    await launchAsPro();
    await tap('Settings', 'Just');
    phone.store.owned = null;
    await leaveAndReturn();
    expect(control('Equal')).toBeChecked();
    phone.store.owned = 'yearly';
    await leaveAndReturn();
    expect(control('Just')).toBeChecked();
  });

  test('does not end in the middle of a run', async () => {
    await launchAsPro();
    Object.assign(phone.store, { owned: null, behaviour: 'slow' });
    await leaveAndReturn();
    await tap('Practice', 'Start Practice');
    await wait(4);
    await tap('Skip');
    expect(screen.getByText('note 2/29, round 1/1')).toBeOnTheScreen();
    await tap('Stop', 'Save');
    expect(control('Repeat exercise, needs Pro')).toBeOnTheScreen();
  });
});
