import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files as phone } from '@src/platform/files/files';
import { files as web } from '@src/platform/files/files.web';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// A phone's cache, played by a temporary folder.
jest.mock('expo-file-system', () => {
    const fs = require('node:fs');
    const path = require('node:path');
    class Entry {
        uri: string;
        constructor(...parts: string[]) {
            this.uri = path.join(...parts);
        }
        get size() {
            return fs.statSync(this.uri).size;
        }
        create = ({ intermediates }) =>
            intermediates && fs.mkdirSync(path.dirname(this.uri), { recursive: true });
        write = (text: string) => fs.promises.writeFile(this.uri, text);
        text = () => fs.promises.readFile(this.uri, 'utf8');
        delete = () => fs.rmSync(this.uri, { recursive: true });
    }
    return { File: Entry, Directory: Entry, Paths: {} };
});

const TEXT = '{"note":"富士山"}';
const picker = jest.mocked(getDocumentAsync) as jest.Mock;

it.each([
    ['a phone', phone],
    ['the web', web],
])('gives null for a cancelled choice on %s', async (_name, files) => {
    picker.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickText()).toBeNull();
});

describe('on a phone', () => {
    let cache: string;
    const cachedFiles = () =>
        fs.readdirSync(cache, { recursive: true }).filter((name) => name.includes('.'));
    const choose = (name: string) => {
        const uri = path.join(cache, 'DocumentPicker', name);
        picker.mockImplementation(async () => {
            fs.mkdirSync(path.dirname(uri), { recursive: true });
            fs.writeFileSync(uri, TEXT);
            return { canceled: false, assets: [{ uri }] };
        });
        return phone.pickText();
    };

    beforeEach(() => {
        cache = fs.mkdtempSync(path.join(tmpdir(), 'cache-'));
        Object.assign(Paths, { cache });
    });
    afterEach(() => fs.rmSync(cache, { recursive: true }));

    it('accepts any type, reads the copy and deletes it', async () => {
        const file = await choose('backup.bin');

        expect(picker).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
        expect(file!.size).toBe(Buffer.byteLength(TEXT));
        expect(await file!.readText()).toBe(TEXT);
        expect(cachedFiles()).toEqual([]);
    });

    it('deletes a copy that was never read at the next choice', async () => {
        await choose('film.mp4');
        await choose('backup.json');

        expect(cachedFiles()).toEqual([path.join('DocumentPicker', 'backup.json')]);
    });

    it('shares the written file and keeps only the latest export', async () => {
        await phone.saveText('monday.json', '{}');
        await phone.saveText('tuesday.json', TEXT);

        const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
        expect(fs.readFileSync(uri, 'utf8')).toBe(TEXT);
        expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
        expect(cachedFiles()).toEqual([path.join('exports', 'tuesday.json')]);
    });
});

describe('on the web', () => {
    afterEach(() => jest.useRealTimers());

    it('gives the size without reading the file', async () => {
        const file = new Blob([TEXT]);
        const read = jest.spyOn(file, 'text');
        picker.mockResolvedValue({ assets: [{ file, uri: URL.createObjectURL(file) }] });

        const picked = await web.pickText();

        expect(picker).toHaveBeenLastCalledWith({ type: '*/*', base64: false });
        expect(picked!.size).toBe(Buffer.byteLength(TEXT));
        expect(read).not.toHaveBeenCalled();
        expect(await picked!.readText()).toBe(TEXT);
    });

    it('downloads the text under its name, and frees it later', async () => {
        jest.useFakeTimers();
        const { resolveObjectURL } = require('node:buffer');
        const link = { href: '', download: '', click: jest.fn() };
        Object.assign(globalThis, { document: { createElement: () => link } });

        await web.saveText('backup.json', TEXT);
        const download = resolveObjectURL(link.href);
        jest.runAllTimers();
        jest.useRealTimers();

        expect(link.download).toBe('backup.json');
        expect(link.click).toHaveBeenCalledTimes(1);
        expect(await download.text()).toBe(TEXT);
        expect(resolveObjectURL(link.href)).toBeUndefined();
    });
});
