import { noop, orderBy } from 'es-toolkit';
import fc from 'fast-check';
import { sampleTake } from '../dev/sampleTakes';
import { DEFAULT_SETUP } from '../practice/exercise/setup';
import { madeTake } from '../test/madeTake';
import { newDatabase } from '../test/sqlite';
import { Archive } from './Archive';
import { TakeLibrary } from './TakeLibrary';

jest.useFakeTimers();

const libraryOver = database =>
  new TakeLibrary(new Archive(async () => database), noop);
const settle = () => jest.advanceTimersByTimeAsync(10_000);

async function everyTake(library) {
  const takes = [];
  for (let page; (page = await library.page(2, takes.at(-1))).length > 0; ) {
    takes.push(...(await Promise.all(page.map(({ id }) => library.get(id)))));
  }
  return takes;
}

test('a take comes back whole, and its text stays text', async () => {
  const database = newDatabase();
  const takes = [
    madeTake('D4:missed F#4:-100', { id: `'); DROP TABLE takes --"` }),
    sampleTake(0),
  ];
  const library = libraryOver(database);
  takes.forEach(take => library.save(take));
  await settle();
  expect(await everyTake(libraryOver(database))).toEqual(takes);
});

test('the previous take is the last complete one of the same setup with a note to compare', async () => {
  const library = libraryOver(newDatabase());
  const takes = [
    ['G3:9', DEFAULT_SETUP],
    ['G3:7', DEFAULT_SETUP],
    ['G3:missed', DEFAULT_SETUP],
    ['G3:5', { ...DEFAULT_SETUP, id: 'another' }],
    ['G3:4', DEFAULT_SETUP, 'partial'],
    ['G3:3', DEFAULT_SETUP],
  ].map(([played, setup, status = 'complete'], day) =>
    madeTake(played, {
      id: `${day}`,
      createdAt: `2027-01-1${day}`,
      setup,
      status,
    }),
  );
  takes.forEach(take => library.save(take));
  expect(await library.previous(takes[5])).toEqual(takes[1]);
  await settle();
  expect(await library.previous(takes[5])).toEqual(takes[1]);
  expect(await library.previous(takes[0])).toBeNull();
});

test('through any mix of notes, deletions and failing writes, nothing is lost and nothing returns', async () => {
  const action = fc.tuple(
    fc.constantFrom(
      'note',
      'note',
      'note',
      'remove',
      'removeAll',
      'fail',
      'mend',
      'wait',
    ),
    fc.nat(4),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(action, { maxLength: 30, size: 'max' }),
      async actions => {
        const database = newDatabase();
        const library = libraryOver(database);
        const model = new Map();
        await library.count();
        for (const [turn, [name, number]] of actions.entries()) {
          const id = [...model.keys()][number] ?? `take-${turn}`;
          const notes = 'A4 '
            .repeat((model.get(id)?.notes.length ?? 0) + 1)
            .trim();
          await {
            note: () =>
              library.save(
                model
                  .set(
                    id,
                    madeTake(notes, { id, createdAt: `2027-0${number % 3}` }),
                  )
                  .get(id),
              ),
            remove: () => [model.delete(id), library.remove(id)],
            removeAll: () =>
              library.removeAll().then(() => model.clear(), noop),
            fail: () => (database.failing = true),
            mend: () => (database.failing = false),
            wait: settle,
          }[name]();
        }
        const expected = orderBy(
          [...model.values()],
          ['createdAt', 'id'],
          ['desc'],
        );
        expect(await everyTake(library)).toEqual(expected);
        expect(await library.count()).toBe(model.size);

        database.failing = false;
        await settle();
        expect(await everyTake(libraryOver(database))).toEqual(expected);
        expect(
          await database.read('SELECT DISTINCT takeId FROM takeNotes'),
        ).toHaveLength(model.size);
      },
    ),
  );
});
