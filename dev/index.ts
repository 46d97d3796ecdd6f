import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';

import { createPreviewAdapters } from './stand-ins';

const adapters = createPreviewAdapters();

registerRootComponent(() => createElement(App, { adapters }));
