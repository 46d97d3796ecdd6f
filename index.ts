import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createNativeAdapters } from '@/platform/native';

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters }));
