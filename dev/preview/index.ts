import { createApp } from '@inkhop/mobile/src/App';
import { registerRootComponent } from 'expo';

import { renderControlPanel } from './panel/ControlPanel';
import { createPreviewServices } from './previewServices';
import './preview.css';

renderControlPanel();
void createPreviewServices().then((services) => registerRootComponent(createApp(services)));
