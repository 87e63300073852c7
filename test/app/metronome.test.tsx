import { fireEvent, screen } from '@testing-library/react-native';
import {
  control,
  happen,
  launch,
  leaveAndReturn,
  note,
  phone,
  play,
  restart,
  tap,
  wait,
} from './player';

test('the click goes on across tabs, is not heard as a note, and stops from there', async () => {
  await launch();
  await tap('Metronome', '4', 'Start', 'Tuner', 'Record');
  await wait(1.5);
  await play(note('A4', { seconds: 2 }));
  await tap('Stop');
  const [take] = await phone.storedTakes();
  expect(take).toMatchObject({ quickNotes: 0, notes: [{ spelling: 'A4' }] });
  expect(phone.awake).toBe(true);
  await tap('Stop the metronome, 80 BPM');
  expect([phone.speaker.leases, phone.awake]).toEqual([0, false]);
});

test.each([
  ['the background', leaveAndReturn],
  ['an interruption', () => happen(() => phone.speaker.emit('interrupted'))],
])('%s stops it', async (_, event) => {
  await launch();
  await tap('Metronome', 'Start');
  await event();
  expect(control('Start')).toBeOnTheScreen();
  expect(phone.speaker.leases).toBe(0);
});

test('the indicator keeps moving through a silent bar', async () => {
  await launch();
  await tap('Metronome', 'Quiet Count', 'Decrease Audible bars', 'Start');
  await wait(0.75 * 5.6);
  const now = phone.speaker.currentTime;
  expect(screen.getByTestId('sounding-beat')).toHaveAccessibleName(
    'Beat 2, normal',
  );
  expect(
    phone.speaker.render(now - 1.5, now).every(sample => sample === 0),
  ).toBe(true);
});

test('holding plus repeats until it is let go', async () => {
  await launch();
  await tap('Metronome');
  await happen(() => fireEvent(control('Increase Tempo'), 'longPress'));
  for (let repeat = 0; repeat < 9; repeat++) {
    await wait(0.07);
  }
  await happen(() => fireEvent(control('Increase Tempo'), 'pressOut'));
  await wait(1);
  expect(screen.getByTestId('bpm')).toHaveTextContent('90');
});

test('its state survives a restart', async () => {
  await launch();
  await tap(
    'Metronome',
    'Increase Tempo',
    'Increase Beats per bar',
    'Beat 5, normal',
    '3',
    'Quiet Count',
  );
  await restart();
  await tap('Metronome');
  expect(screen.getByTestId('bpm')).toHaveTextContent('81');
  expect(control('Beat 5, mute')).toBeOnTheScreen();
  expect(control('3')).toBeChecked();
  expect(control('Quiet Count')).toBeChecked();
});
