/* global document, window */
import { AppRegistry } from 'react-native';
import App from '../App';
import { createPreviewControls } from './createPreviewControls';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();

const Root = () => <App services={services} />;

// For the panel in index.html and the browser tests.
window.preview = createPreviewControls(services);

AppRegistry.registerComponent('Larkbell', () => Root);
AppRegistry.runApplication('Larkbell', {
  rootTag: document.getElementById('root'),
});
