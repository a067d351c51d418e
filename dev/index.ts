import '@expo/metro-runtime';
import './preview.css';

import { registerApp } from '@/core/register-app';

import { browserAdapters } from './browser-adapters';

registerApp(browserAdapters);
