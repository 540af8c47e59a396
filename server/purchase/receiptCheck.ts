import { Refusal } from '../refusal';

/** Gives the transaction id of a good receipt, and throws a Refusal for any other. */
export type ReceiptCheck = (receipt: string) => string | Promise<string>;

export const invalidReceipt = (fault: string): Refusal =>
    new Refusal(422, 'invalid_receipt', `The receipt was refused. ${fault}`);

export const insist = (isMet: boolean, fault: string): void => {
    if (!isMet) throw invalidReceipt(fault);
};

/** Runs a step that reads the sender's bytes, where any failure is the receipt's own. */
export const orRefuse = async <Value>(
    fault: string,
    step: () => Value | Promise<Value>,
): Promise<Value> => {
    try {
        return await step();
    } catch {
        throw invalidReceipt(fault);
    }
};
