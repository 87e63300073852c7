import { useEffect, useState } from 'react';
import { Button } from '../../controls/Button';
import { Message } from '../../controls/Message';
import { Page } from '../../controls/Page';
import { EarDrill } from '../../engines/EarDrill';
import { drawQuestions, type EarOptions } from '../../practice/ear/questions';
import { PRO_FEATURES } from '../../practice/pro/features';
import { useServices, useSettings } from '../../state/hooks';
import { Screen } from '../shared/Screen';
import { useGate } from '../shared/useGate';
import { Drill } from './Drill';
import { DrillOptions } from './DrillOptions';
import { RecentScores } from './RecentScores';

export function EarScreen() {
  const services = useServices();
  const [settings] = useSettings();
  const { allowed } = useGate('ear');
  const [chosen, setOptions] = useState<EarOptions>(PRO_FEATURES.ear.free);
  const [drill, setDrill] = useState<EarDrill | null>(null);
  const options = allowed ? chosen : PRO_FEATURES.ear.free;
  const start = () =>
    setDrill(
      new EarDrill(
        services,
        drawQuestions(options, Math.random),
        () => services.store.getState().settings,
      ),
    );

  useEffect(() => {
    services.player.prepare(settings.sound);
  }, [services, settings.sound]);

  if (drill) {
    return (
      <Drill drill={drill} onAgain={start} onLeave={() => setDrill(null)} />
    );
  }
  return (
    <Screen
      title="Ear Training"
      footer={
        <Button large tone="accent" icon="play" label="Start" onPress={start} />
      }
    >
      <Page gap={16}>
        <Message
          icon="ear-hearing"
          color="accent"
          title="Find the note you hear"
          text="Ten questions. A named note sounds, then the one to find. Tap it on the fingerboard, or play it."
        />
        <DrillOptions options={options} onChange={setOptions} />
        <RecentScores />
      </Page>
    </Screen>
  );
}
