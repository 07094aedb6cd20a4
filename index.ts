import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { phoneServices } from '@/src/services/phoneServices';

registerRootComponent(() => createElement(App, { services: phoneServices }));
