import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { firstDownload } from '@src/navigation/downloads';
import { Root } from '@src/navigation/Root';
import { startCrashReports } from '@src/platform/crashReports/crashReports';
import { deviceParts } from '@src/state/appParts';
import { createApp } from '@src/state/createApp';

startCrashReports();
void firstDownload.load();
void preventAutoHideAsync();

const app = createApp(deviceParts());

registerRootComponent(() => createElement(Root, { app }));
