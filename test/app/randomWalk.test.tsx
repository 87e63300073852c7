import { fireEvent } from '@testing-library/react-native';
import { fillWithSampleTakes } from '../../dev/sampleTakes';
import { STORE_BEHAVIOURS } from '../../dev/StandInStore';
import { seededDraw } from '../../dev/signals';
import {
  happen,
  launchAsPro,
  leaveAndReturn,
  note,
  phone,
  play,
  restart,
  wait,
} from './player';
import { reachable } from './reachable';

const ACTIONS = 1000;
const LEADS_ON =
  /^(Back|Close|Done|Record|Stop|Takes|Practice|Start|Repeat ex|Delete take|Review)/;
const SOUNDS = ['G3', 'A3', 'B3', 'D4', 'A4'].map(name =>
  note(name, { seconds: 0.5 }),
);

async function storedNotes() {
  const rows = await phone.database.read(
    'SELECT takeId, count(*) AS notes FROM takeNotes GROUP BY takeId',
  );
  return new Map(rows.map(({ takeId, notes }) => [takeId, notes]));
}

test.each([1, 2, 3])(
  'a random walk from seed %d loses nothing and leaves nothing running',
  async seed => {
    const draw = seededDraw(seed);
    const any = items => items[Math.floor(draw(0, items.length))];
    const errors = jest.spyOn(console, 'error');
    const mishaps = [
      leaveAndReturn,
      () => happen(() => phone.speaker.emit(any(['interrupted', 'restarted']))),
      () => happen(() => phone.microphone.sink?.onLost()),
      () => (phone.microphone.stalled = true),
      () => (phone.microphone.problem = any([null, null, null, 'busy'])),
      () => (phone.database.failing = draw(0, 1) < 0.3),
      () => (phone.preferencesFail = draw(0, 1) < 0.3),
      () => (phone.speaker.failing = draw(0, 1) < 0.2),
      () =>
        Object.assign(phone.store, {
          behaviour: any(['ok', 'ok', ...STORE_BEHAVIOURS]),
          owned: any([null, 'yearly', 'yearly']),
        }),
      () => restart({ hoursLater: any([0, 30, 200]) }),
    ];
    const tapped = new Set();
    let deletions = 0;
    let mayDeleteAll = false;

    async function tapAnything({ controls }) {
      const nameOf = control => control.props.accessibilityLabel ?? '';
      // Left to chance alone, the walk would stay among a screen's many small controls.
      const leading = controls.filter(
        control =>
          control.props.role === 'tab' || LEADS_ON.test(nameOf(control)),
      );
      const control = any(
        leading.length > 0 && draw(0, 1) < 0.5 ? leading : controls,
      );
      tapped.add(nameOf(control));
      deletions += Number(['Delete', 'Discard'].includes(nameOf(control)));
      mayDeleteAll = nameOf(control) === 'Delete all';
      await happen(() => fireEvent.press(control));
    }

    await fillWithSampleTakes(phone.database, 5);
    await launchAsPro();
    let before = await storedNotes();
    let inView = reachable();
    for (let action = 0; action < ACTIONS; action++) {
      const roll = draw(0, 1);
      if (roll < 0.08) {
        await any(mishaps)();
      } else if (roll < (phone.microphone.sink ? 0.45 : 0.12)) {
        await play(any(SOUNDS));
      } else {
        await tapAnything(inView);
      }
      const now = await storedNotes();
      const lost = [...before].filter(([id, notes]) => !(now.get(id) >= notes));
      deletions -= mayDeleteAll ? 0 : lost.length;
      expect(deletions).toBeGreaterThanOrEqual(0);
      before = now;
      inView = reachable();
      const shown = inView.words.join('|');
      expect(inView.webOnlyStyles).toEqual([]);
      expect(shown).not.toContain('ran into a problem');
      expect(
        phone.microphone.sink === null ||
          /^Truebow\||Question \d|, round /.test(shown),
      ).toBe(true);
    }

    await happen(() => phone.setInFront(false));
    await wait(1);
    expect([phone.microphone.sink, phone.speaker.leases, phone.awake]).toEqual([
      null,
      0,
      false,
    ]);
    expect(errors).not.toHaveBeenCalled();
    expect([...tapped]).toEqual(
      expect.arrayContaining([
        'Record',
        'Takes',
        'Start Practice',
        'Start',
        'Settings',
      ]),
    );
  },
  900_000,
);
