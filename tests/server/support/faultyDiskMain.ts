// The server, on a disk that is nearly full while DATA_DIR holds a file named "full", and that
// fails to flush while it holds one named "failing".
import fs from 'node:fs';
import { join } from 'node:path';

const has = (name: string) => fs.existsSync(join(process.env.DATA_DIR!, name));
const { fsyncSync, statfsSync } = fs;

Object.assign(fs, {
    statfsSync: (path: string) => (has('full') ? { bavail: 14, bsize: 1e6 } : statfsSync(path)),
    fsyncSync: (descriptor: number) => {
        if (has('failing')) throw Object.assign(new Error('I/O error'), { code: 'EIO' });
        fsyncSync(descriptor);
    },
});
require('../../../server/main');
