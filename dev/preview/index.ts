import { registerRootComponent } from 'expo';
import { createApp } from '@/App';

import { renderControlPanel } from './panel/ControlPanel';
import { createPreviewServices } from './previewServices';
import './preview.css';

renderControlPanel();
void createPreviewServices().then((services) => registerRootComponent(createApp(services)));
