import { serveWebApp } from '../../helpers/webApp';

/** Playwright's global set-up; what it returns is the tear-down. */
const serve = async () => {
    const { url, webDir, stop } = await serveWebApp();
    process.env.E2E_URL = url;
    process.env.E2E_DIST = webDir;
    return stop;
};

export default serve;
