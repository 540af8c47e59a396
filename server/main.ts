import { openStore } from './database/openStore';
import { hasWebBuild } from './http/webBuild';
import { runServer } from './run';
import { readServerSettings } from './settings';

void runServer(() => {
    const settings = readServerSettings(process.env);
    // Under `npm start`, which forks this process, Expo serves the app.
    if (!process.connected && !hasWebBuild(settings.WEB_DIR)) {
        console.warn(`No web build in ${settings.WEB_DIR}. Run "npm run build", then start again.`);
    }
    return openStore(settings);
});
