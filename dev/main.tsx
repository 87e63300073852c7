import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { createBrowserPorts } from './browserPorts';
import { DevMicrophone } from './microphone/DevMicrophone';
import { steadyTone } from './microphone/playedSounds';
import { readOptions } from './options';
import './page.css';
import { Panel } from './Panel';

// As on a phone, a tab that is not in front is not drawn.
enableScreens();

const show = (id: string, content: ReactNode) =>
  createRoot(document.getElementById(id)!).render(content);

try {
  const options = readOptions(location.search);
  const microphone = new DevMicrophone(
    options.tone ? steadyTone(options.tone) : null,
  );
  show('app', <App ports={createBrowserPorts(options, microphone)} />);
  show('panel', <Panel options={options} microphone={microphone} />);
} catch (error) {
  show('app', <pre role="alert">{(error as Error).message}</pre>);
}
