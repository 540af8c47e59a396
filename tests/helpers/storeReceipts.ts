import 'reflect-metadata';

import { generateKeyPairSync, sign } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

import { UNLOCK_PRODUCT_ID } from '@src/core/purchase';

export const APP_ID = 'app.example.climb';

const P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
// Apple's root and intermediate are on the larger curve.
const P384 = { name: 'ECDSA', namedCurve: 'P-384', hash: 'SHA-384' };

const authority = new BasicConstraintsExtension(true, undefined, true);
const mark = (id: string) => new Extension(id, false, new Uint8Array([5, 0]));
export const INTERMEDIATE_MARK = mark('1.2.840.113635.100.6.2.1');
export const AUTHORITY_ONLY = [authority];

const issue = async (name: string, algorithm: typeof P256, options: any, issuer?: any) => {
    const keys = await crypto.subtle.generateKey(algorithm, false, ['sign', 'verify']);
    const signer = issuer ?? { name, keys, algorithm };
    const certificate = await X509CertificateGenerator.create({
        subject: name,
        issuer: signer.name,
        publicKey: keys.publicKey,
        signingKey: signer.keys.privateKey,
        signingAlgorithm: signer.algorithm,
        // Long expired, so a pass shows that the dates are judged at the time of signing.
        notBefore: new Date('2020-01-01'),
        notAfter: new Date('2022-01-01'),
        ...options,
    });
    return { name, keys, algorithm, certificate };
};

/** A chain shaped like the App Store's. Each argument overrides fields of that certificate. */
export const makeAppleChain = async (changes: Record<string, object> = {}) => {
    const root = await issue('CN=Root', P384, { extensions: [authority], ...changes.root });
    const intermediate = await issue(
        'CN=Intermediate',
        P384,
        { extensions: [authority, INTERMEDIATE_MARK], ...changes.intermediate },
        root,
    );
    const leaf = await issue(
        'CN=Leaf',
        P256,
        { extensions: [mark('1.2.840.113635.100.6.11.1')], ...changes.leaf },
        intermediate,
    );
    const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

    const receipt = (fields = {}, header = {}) =>
        new SignJWT({
            transactionId: '2000000123',
            bundleId: APP_ID,
            environment: 'Production',
            productId: UNLOCK_PRODUCT_ID,
            signedDate: Date.parse('2021-06-01'),
            ...fields,
        })
            .setProtectedHeader({ alg: 'ES256', x5c, ...header })
            .sign(leaf.keys.privateKey);

    const env = { APPLE_ROOT_CERT: root.certificate.toString('pem'), APPLE_BUNDLE_ID: APP_ID };
    return { x5c, receipt, env };
};

export const makePlayKey = () => {
    const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

    const receipt = (fields = {}) => {
        const purchase = {
            orderId: 'GPA.1234-5678',
            packageName: APP_ID,
            productId: UNLOCK_PRODUCT_ID,
            purchaseState: 0,
            purchaseToken: 'token-山',
            ...fields,
        };
        // Spaced oddly, so that a check over re-serialised JSON would fail.
        const originalJson = JSON.stringify(purchase, null, 3);
        const signature = sign('sha1', Buffer.from(originalJson), privateKey).toString('base64');
        return JSON.stringify({ originalJson, signature });
    };

    const licenseKey = publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
    const env = { GOOGLE_LICENSE_KEY: licenseKey, GOOGLE_PACKAGE_NAME: APP_ID };
    return { publicKey, privateKey, receipt, env };
};
