import { noop } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import { StandInStore } from '../../dev/StandInStore';
import { Archive } from '../../storage/Archive';
import { TakeLibrary } from '../../storage/TakeLibrary';
import { newDatabase } from '../sqlite';
import { FakeMicrophone } from './FakeMicrophone';
import { FakeSpeaker } from './FakeSpeaker';

/** All that is outside the app, and outlives a restart of it. */
export class FakePhone {
  speaker = new FakeSpeaker();
  microphone = new FakeMicrophone(this.speaker);
  database = newDatabase();
  databaseOpens = true;
  preferences = new Map();
  preferencesFail = false;
  manageSubscription = jest.fn();
  store = new StandInStore({ onManage: this.manageSubscription });
  openSystemSettings = jest.fn();
  screenReaderOn = false;
  announced = [];
  awake = false;
  inFront = true;
  private events = createNanoEvents();

  setInFront(inFront) {
    this.inFront = inFront;
    this.events.emit('front', inFront);
  }

  /** The last launch hears nothing more, and can store nothing more. */
  kill() {
    this.events = createNanoEvents();
    this.speaker.emit('interrupted');
    this.microphone.stop();
    this.awake = false;
  }

  /** For one launch. */
  ports() {
    const { events } = this;
    const whileAlive =
      call =>
      async (...args) =>
        events === this.events ? call(...args) : new Promise(noop);
    const { microphone, database } = this;
    return {
      microphone: {
        hasPermission: whileAlive(() => microphone.hasPermission()),
        requestPermission: whileAlive(() => microphone.requestPermission()),
        start: whileAlive(sink => microphone.start(sink)),
        stop: whileAlive(() => microphone.stop()),
      },
      speaker: this.speaker,
      openDatabase: async () => {
        if (!this.databaseOpens) {
          throw new Error('The file is not a database.');
        }
        return { read: database.read, write: whileAlive(database.write) };
      },
      preferences: {
        getItem: async key => this.preferences.get(key) ?? null,
        setItem: whileAlive((key, value) => {
          if (this.preferencesFail) {
            throw new Error('The disk is full.');
          }
          this.preferences.set(key, value);
        }),
      },
      billing: this.store,
      foreground: {
        isActive: () => this.inFront,
        subscribe: listener => events.on('front', listener),
      },
      screenReader: {
        isOn: () => this.screenReaderOn,
        announce: text => this.announced.push(text),
      },
      textSize: { scale: () => 1, subscribe: () => noop },
      keepAwake: whileAlive(on => (this.awake = on)),
      openSystemSettings: this.openSystemSettings,
      shareTheme: noop,
      hideSplash: noop,
    };
  }

  /** What a fresh launch would find, newest first. */
  async storedTakes() {
    const library = new TakeLibrary(
      new Archive(async () => this.database),
      noop,
    );
    const summaries = await library.page(Number.MAX_SAFE_INTEGER);
    return Promise.all(summaries.map(({ id }) => library.get(id)));
  }
}
