import { registerRootComponent } from 'expo';
import { createApp } from '@/App';

import { exposePhotoCheck } from './exposePhotoCheck';
import { renderControlPanel } from './panel/ControlPanel';
import { createPreviewServices } from './previewServices';
import { exposeServices } from './previewState';
import { simulateFontScale } from './standIns/fontScale';
import './preview.css';

simulateFontScale();
renderControlPanel();
void createPreviewServices().then((services) => {
  exposePhotoCheck(services);
  exposeServices(services);
  registerRootComponent(createApp(services));
});
