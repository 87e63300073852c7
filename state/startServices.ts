import { memoize } from 'es-toolkit';
import type { Ports } from '../ports';
import { SetupSchema } from '../practice/exercise/setup';
import { MetronomeSchema } from '../practice/metronome/settings';
import { CachedEntitlementSchema } from '../practice/pro/entitlement';
import { SettingsSchema } from '../practice/settings';
import { NOTICES } from '../wording/notices';
import { checkBegan, entitlementLoaded, storeFailed } from './entitlement';
import { keepStored } from './keepStored';
import { metronomeChanged } from './metronome';
import { noticeShown } from './notice';
import { lastSetupLoaded } from './run';
import { createServices, type Services } from './services';
import { settingsChanged } from './settings';

/**
 * Resolves once the settings are in: the tuner waits for neither the database nor the store.
 * It runs once for a set of ports, since Android may mount the app again in the same process.
 */
export const startServices = memoize(
  async (ports: Ports): Promise<Services> => {
    const services = createServices(ports);
    const { store, preferences } = services;
    await Promise.all([
      keepStored(store, preferences, {
        name: 'settings',
        schema: SettingsSchema,
        select: state => state.settings,
        load: settingsChanged,
      }),
      keepStored(store, preferences, {
        name: 'metronome',
        schema: MetronomeSchema,
        select: state => state.metronome,
        load: metronomeChanged,
      }),
    ]);
    followMetronomeSettings(services);
    keepAwakeWhileInUse(services);
    loadRecords(services).then(() => followEntitlement(services));
    return services;
  },
);

async function loadRecords({ store, records, archive }: Services) {
  await Promise.all([
    keepStored(store, records, {
      name: 'entitlement',
      schema: CachedEntitlementSchema,
      select: state => state.entitlement.cached,
      load: entitlementLoaded,
    }),
    keepStored(store, records, {
      name: 'lastSetup',
      schema: SetupSchema,
      select: state => state.run.lastSetup,
      load: lastSetupLoaded,
    }),
  ]);
  if (archive.problem) {
    store.dispatch(noticeShown(NOTICES[archive.problem]));
  }
}

function followEntitlement({ store, shop, ports }: Services) {
  const check = () => {
    store.dispatch(checkBegan(new Date().toISOString()));
    shop.check().catch(() => store.dispatch(storeFailed()));
  };
  check();
  ports.foreground.subscribe(active => active && check());
}

function followMetronomeSettings({ store, metronome }: Services) {
  let settings = store.getState().metronome;
  store.subscribe(() => {
    if (settings !== store.getState().metronome) {
      settings = store.getState().metronome;
      metronome.update(settings);
    }
  });
}

/** From one place, because the platform does not count who asked. */
function keepAwakeWhileInUse({ listener, metronome, ports }: Services) {
  let awake = false;
  const update = () => {
    if (
      awake !==
      (listener.microphone.state === 'open' || metronome.state.running)
    ) {
      awake = !awake;
      ports.keepAwake(awake);
    }
  };
  listener.microphone.subscribe(update);
  metronome.subscribe(update);
}
