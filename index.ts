import '@expo/metro-runtime';

import { nativeAdapters } from '@/core/device/native';
import { registerApp } from '@/core/register-app';

registerApp(nativeAdapters);
