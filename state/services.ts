import { Listener } from '../engines/Listener';
import { Metronome } from '../engines/metronome/Metronome';
import { Shop } from '../engines/Shop';
import { NotePlayer } from '../engines/sound/NotePlayer';
import type { Ports } from '../ports';
import { cacheAnswer } from '../practice/pro/entitlement';
import { Archive } from '../storage/Archive';
import { EarSessions } from '../storage/EarSessions';
import { databaseShelf, Records } from '../storage/Records';
import { TakeLibrary } from '../storage/TakeLibrary';
import { NOTICES } from '../wording/notices';
import { outcomeText } from '../wording/pro';
import { storeAnswered } from './entitlement';
import { noticeShown } from './notice';
import { settingsChanged } from './settings';
import { createStore } from './store';

/** Everything that lives as long as the app, built on the ports. Nothing starts until `startServices`. */
export function createServices(ports: Ports) {
  const store = createStore();
  const archive = new Archive(ports.openDatabase);
  const tell = (text: string) => store.dispatch(noticeShown(text));
  const notSaved = () => tell(NOTICES.notSaved);
  const notArchived = () => tell(NOTICES[archive.problem ?? 'notSaved']);
  const noSound = () => tell(NOTICES.noSound);
  const player = new NotePlayer(ports, noSound);
  const prompt = {
    wasShown: () => store.getState().settings.micPromptShown,
    markShown: () => store.dispatch(settingsChanged({ micPromptShown: true })),
  };
  return {
    ports,
    store,
    archive,
    preferences: new Records(ports.preferences, notSaved),
    records: new Records(databaseShelf(archive), notArchived),
    takes: new TakeLibrary(archive, notSaved),
    earSessions: new EarSessions(archive, notSaved),
    shop: new Shop(
      ports.billing,
      answer => store.dispatch(storeAnswered(cacheAnswer(answer, new Date()))),
      outcome => tell(outcomeText(outcome)),
    ),
    player,
    listener: new Listener(ports, prompt, () => player.state.sounding !== null),
    metronome: new Metronome(ports, noSound),
    exerciseMetronome: new Metronome(ports, noSound),
  };
}

export type Services = ReturnType<typeof createServices>;
