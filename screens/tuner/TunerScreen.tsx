import { Message } from '../../controls/Message';
import { Page } from '../../controls/Page';
import { useSettings } from '../../state/hooks';
import { Screen } from '../shared/Screen';
import { WithMicrophone } from '../shared/WithMicrophone';
import { A4Chips } from './A4Chips';
import { ArrivingNotes } from './ArrivingNotes';
import { RecordingBar } from './RecordingBar';
import { StringButtons } from './StringButtons';
import { Trace } from './Trace';
import { TunerActions } from './TunerActions';
import { TunerGauge } from './TunerGauge';
import { useRecorder } from './useRecorder';
import { useTuner } from './useTuner';

export function TunerScreen() {
  const [settings] = useSettings();
  const { recorder, record } = useRecorder(settings);
  const byEar = recorder !== null && settings.hideNeedle;
  const tuner = useTuner(settings, byEar);
  const startTake = () => {
    tuner.choose(null);
    record();
  };
  return (
    <Screen
      title="Truebow"
      footer={<TunerActions recorder={recorder} onRecord={startTake} />}
    >
      <Page>
        {recorder ? <RecordingBar recorder={recorder} /> : <A4Chips />}
        <WithMicrophone>
          {byEar ? (
            <Message
              icon="ear-hearing"
              title="Play by ear"
              text="Every note is measured. You see them all when you stop."
            />
          ) : (
            <>
              <TunerGauge tuner={tuner} settings={settings} />
              <Trace
                display={tuner.display}
                toleranceCents={settings.toleranceCents}
              />
            </>
          )}
        </WithMicrophone>
        {recorder ? (
          <ArrivingNotes
            recorder={recorder}
            toleranceCents={settings.toleranceCents}
            byEar={byEar}
          />
        ) : (
          <StringButtons tuner={tuner} settings={settings} />
        )}
      </Page>
    </Screen>
  );
}
