import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

import { insist, orRefuse, type ReceiptCheck } from './receiptCheck';
import { BasicConstraintsExtension, X509Certificate } from './x509';

const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';

export interface AppleSettings {
    roots: X509Certificate[];
    bundleId: string;
    environments: string[];
    productId: string;
}

const headerSchema = z.object({
    alg: z.literal('ES256'),
    x5c: z.tuple([z.base64(), z.base64(), z.base64()]),
});

const transactionSchema = z.object({
    transactionId: z.string().min(1),
    bundleId: z.string(),
    environment: z.string(),
    productId: z.string(),
    signedDate: z.number().pipe(z.coerce.date()),
    revocationDate: z.unknown().optional(),
});

// The third certificate is the sender's own idea of the root, so it is never read.
const readReceipt = (receipt: string) => {
    const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(receipt)).x5c;
    return {
        leaf: new X509Certificate(Buffer.from(leaf, 'base64')),
        intermediate: new X509Certificate(Buffer.from(intermediate, 'base64')),
        transaction: transactionSchema.parse(decodeJwt(receipt)),
    };
};

const isInDate = ({ notBefore, notAfter }: X509Certificate, date: Date): boolean =>
    notBefore <= date && date <= notAfter;

const isIssuedBy = async (
    subject: X509Certificate,
    issuer: X509Certificate,
    date: Date,
): Promise<boolean> =>
    subject.issuer === issuer.subject &&
    isInDate(subject, date) &&
    isInDate(issuer, date) &&
    subject.verify({ publicKey: issuer.publicKey, signatureOnly: true });

const isTrustedChain = async (
    { leaf, intermediate, transaction: { signedDate } }: ReturnType<typeof readReceipt>,
    roots: X509Certificate[],
): Promise<boolean> => {
    const byRoot = await Promise.all(
        roots.map((root) => isIssuedBy(intermediate, root, signedDate)),
    );
    return (
        byRoot.includes(true) &&
        intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
        intermediate.getExtension(INTERMEDIATE_MARK) !== null &&
        leaf.getExtension(LEAF_MARK) !== null &&
        isIssuedBy(leaf, intermediate, signedDate)
    );
};

/** Checks a signed transaction: an ES256 JWS that carries its own certificate chain. */
export const appleReceiptCheck =
    (settings: AppleSettings): ReceiptCheck =>
    async (receipt) => {
        const parts = await orRefuse('It is not a signed App Store transaction.', () =>
            readReceipt(receipt),
        );
        const untrusted = "Its certificates are not the App Store's, or were out of date.";
        insist(await orRefuse(untrusted, () => isTrustedChain(parts, settings.roots)), untrusted);
        await orRefuse('Its signature does not match.', async () =>
            compactVerify(receipt, await importX509(parts.leaf.toString('pem'), 'ES256')),
        );

        const { transaction } = parts;
        insist(transaction.bundleId === settings.bundleId, 'It is for another app.');
        insist(
            settings.environments.includes(transaction.environment),
            'It is from another App Store environment.',
        );
        insist(transaction.productId === settings.productId, 'It is for another product.');
        insist(transaction.revocationDate === undefined, 'It was refunded or revoked.');
        return transaction.transactionId;
    };
