import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createPhonePorts } from './device/phonePorts';

const ports = createPhonePorts();
const Truebow = () => <App ports={ports} />;

AppRegistry.registerComponent(name, () => Truebow);
