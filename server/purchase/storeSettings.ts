import { createPublicKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

import { type StoreReceipt, UNLOCK_PRODUCT_ID } from '@src/core/purchase';

import { appleReceiptCheck } from './appleReceipt';
import { googleReceiptCheck } from './googleReceipt';
import { readKeyMaterial } from './keyMaterial';
import { invalidReceipt, type ReceiptCheck } from './receiptCheck';
import { X509Certificate } from './x509';

const toRoots = (blocks: Buffer[]): X509Certificate[] =>
    blocks.map((der) => new X509Certificate(new Uint8Array(der)));

const toRsaKey = (blocks: Buffer[]): KeyObject => {
    const key = createPublicKey({ key: Buffer.concat(blocks), format: 'der', type: 'spki' });
    if (key.asymmetricKeyType !== 'rsa') throw new Error('Not an RSA key.');
    return key;
};

// The message leaves the value out: it could be a private key, pasted by mistake.
const keySetting = <Key>(expected: string, read: (blocks: Buffer[]) => Key) =>
    z.string().transform(async (value, context) => {
        try {
            return read(await readKeyMaterial(value));
        } catch {
            context.addIssue(`Expected ${expected} as PEM, as base64, or as the path of a file`);
            return undefined;
        }
    });

const PAIRS = [
    ['APPLE_ROOT_CERT', 'APPLE_BUNDLE_ID'],
    ['GOOGLE_LICENSE_KEY', 'GOOGLE_PACKAGE_NAME'],
] as const;

const settingsSchema = z
    .object({
        TEST_STORE: z.string().optional(),
        PURCHASE_PRODUCT_ID: z.string().default(UNLOCK_PRODUCT_ID),
        APPLE_ROOT_CERT: keySetting('a certificate', toRoots).optional(),
        APPLE_BUNDLE_ID: z.string().optional(),
        APPLE_ENVIRONMENTS: z
            .string()
            .transform((list) => list.split(/[\s,]+/))
            .pipe(z.array(z.enum(['Production', 'Sandbox'])))
            // App Review buys in the sandbox, with the build that is then released.
            .default(['Production', 'Sandbox']),
        GOOGLE_LICENSE_KEY: keySetting('an RSA public key', toRsaKey).optional(),
        GOOGLE_PACKAGE_NAME: z.string().optional(),
    })
    .superRefine((settings, context) => {
        for (const pair of PAIRS) {
            const missing = pair.filter((name) => settings[name] === undefined);
            if (missing.length !== 1) continue;
            const message = `Set both ${pair.join(' and ')}, or neither`;
            context.addIssue({ code: 'custom', path: missing, message });
        }
    });

const acceptTestReceipt: ReceiptCheck = (receipt) => receipt;

const refuseTestReceipt: ReceiptCheck = () => {
    throw invalidReceipt('This server does not accept test purchases.');
};

/** The check for each store, or undefined for one with no settings. Rejects on a bad setting. */
export const receiptChecksFrom = async (
    env: NodeJS.ProcessEnv,
): Promise<Record<StoreReceipt['store'], ReceiptCheck | undefined>> => {
    const filled = Object.entries(env)
        .map(([name, value]) => [name, String(value ?? '').trim()])
        .filter(([, value]) => value !== '');
    const { data: settings, error } = await settingsSchema.safeParseAsync(
        Object.fromEntries(filled),
    );
    if (error) throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);

    const { APPLE_ROOT_CERT: roots, APPLE_BUNDLE_ID: bundleId } = settings;
    const { GOOGLE_LICENSE_KEY: licenseKey, GOOGLE_PACKAGE_NAME: packageName } = settings;
    const { APPLE_ENVIRONMENTS: environments, PURCHASE_PRODUCT_ID: productId } = settings;
    return {
        apple:
            roots && bundleId
                ? appleReceiptCheck({ roots, bundleId, environments, productId })
                : undefined,
        google:
            licenseKey && packageName
                ? googleReceiptCheck({ licenseKey, packageName, productId })
                : undefined,
        test: settings.TEST_STORE === '1' ? acceptTestReceipt : refuseTestReceipt,
    };
};
