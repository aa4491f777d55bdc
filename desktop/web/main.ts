import { AppRegistry, type RootTag } from 'react-native';
import { name } from '../../app.json';
import '../../index';

// On the web the root is an element, where React Native's types expect a native view's tag.
const rootTag = document.getElementById('root') as unknown as RootTag;
AppRegistry.runApplication(name, { rootTag, initialProps: {} });
