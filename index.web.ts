import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPreviewServices } from './dev/preview/previewServices';

const services = createPreviewServices();

registerRootComponent(() => createElement(App, { services }));
