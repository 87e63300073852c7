import { screen, within } from '@testing-library/react-native';
import { fillWithSampleTakes } from '../../dev/sampleTakes';
import { darkPalette } from '../../theme/palettes';
import {
  control,
  launch,
  launchAsPro,
  note,
  phone,
  play,
  restart,
  tap,
  wait,
} from './player';

const field = label => within(screen.getByLabelText(label));

test('every setting takes effect at once and survives a restart', async () => {
  const chosen = ['Pure fifths', 'High', 'Pythagorean', 'Pizzicato', 'Dark'];
  await launchAsPro();
  await tap(
    'Settings',
    'Increase A4',
    'Increase In-tune tolerance',
    ...chosen,
    'Back',
  );
  await play(note('B4', { cents: 8 }));
  expect(screen.getByText('In tune')).toHaveStyle({
    color: darkPalette.inTune,
  });
  await restart();
  await tap('Settings');
  chosen.forEach(name => expect(control(name)).toBeChecked());
  expect(field('A4').getByText('440.5')).toBeOnTheScreen();
  expect(field('In-tune tolerance').getByText('6')).toBeOnTheScreen();
});

test.each([
  ['{"a4Hz":9000,"sound":"synth","theme":7}', 'Synth'],
  ['{"a4Hz":44', 'Bowed'],
  ['null', 'Bowed'],
])(
  'of the stored settings %s, what is sound is kept',
  async (stored, sound) => {
    phone.preferences.set('settings', stored);
    await launch();
    await tap('Settings');
    expect(field('A4').getByText('440')).toBeOnTheScreen();
    expect(control(sound)).toBeChecked();
    expect(control('System')).toBeChecked();
  },
);

test('a setting that cannot be written stays in force, and is written later', async () => {
  await launch();
  phone.preferencesFail = true;
  await tap('442');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(control('442')).toBeChecked();
  phone.preferencesFail = false;
  await wait(6);
  await restart();
  expect(control('442')).toBeChecked();
});

test('a locked setting is applied once the player has bought', async () => {
  await launch();
  await tap('Settings', 'Just, needs Pro', /^Monthly/);
  expect(control('Just')).toBeChecked();
});

test('Delete all takes is free, asks first, and takes the hidden ones too', async () => {
  await fillWithSampleTakes(phone.database, 5);
  await launch();
  await tap('Settings', 'Delete all takes', 'Cancel');
  expect(await phone.storedTakes()).toHaveLength(5);
  await tap('Delete all takes', 'Delete all');
  expect(await phone.storedTakes()).toEqual([]);
});

test("Manage subscription opens the store's page", async () => {
  await launch();
  await tap('Settings', 'Manage subscription');
  expect(phone.manageSubscription).toHaveBeenCalledTimes(1);
});
