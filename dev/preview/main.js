import './renderer';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {setControls} from '../standIns/controls';
import {createPreviewPlatform} from '../standIns/createPreviewPlatform';
import {installOfflineSwitch} from '../standIns/network';

installOfflineSwitch();

// The browser tests set the switches through this function.
window.setPreviewControls = setControls;

createRoot(document.getElementById('root')).render(
  <App platform={createPreviewPlatform()} />,
);
