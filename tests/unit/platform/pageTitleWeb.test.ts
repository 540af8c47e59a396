import { setPageTitle } from '@src/platform/pageTitle.web';

it('writes the title only when it changes', () => {
    const written: string[] = [];
    const document = Object.defineProperty({}, 'title', {
        get: () => written.at(-1),
        set: (title) => written.push(title),
    });
    Object.assign(globalThis, { document });

    ['24:59', '24:59', '24:58'].forEach((title) => setPageTitle(title));

    expect(written).toEqual(['24:59', '24:58']);
});
