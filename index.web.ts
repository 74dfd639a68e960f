import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { pressOnLift } from './dev/preview/pressOnLift';
import { createPreviewServices } from './dev/preview/previewServices';

const services = createPreviewServices();
pressOnLift();

registerRootComponent(() => createElement(App, { services }));
