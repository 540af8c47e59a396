import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes the query's parameters, which must stay out of logs. */
export const rootFaultOf = (fault: unknown): Error => {
    if (fault instanceof DrizzleQueryError) return rootFaultOf(fault.cause);
    // A host with several addresses fails once for each, under an empty message.
    if (fault instanceof AggregateError) return rootFaultOf(fault.errors[0]);
    return fault instanceof Error ? fault : new Error(String(fault));
};

export const explainFault = (what: string, fault: unknown): Error =>
    new Error(`${what}: ${rootFaultOf(fault).message}`);
