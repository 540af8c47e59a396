import { unparse } from 'papaparse';

import { MINUTE_MS } from '@src/core/calendar';
import { subjectNameOf } from '@src/core/records/subjects';
import { mapInSlices } from '@src/core/scheduling';
import type { Session } from '@src/core/sessions/session';
import { i18n } from '@src/i18n';

import type { FileFormat } from './backup';

/** Without it, Excel in Japanese reads the file as Shift JIS. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** A Japanese spreadsheet may also start a formula with the full-width signs. */
const FORMULA = /^[=+\-@＝＋－＠]/;
const COLUMNS = ['start', 'end', 'minutes', 'subject'] as const;

const lineOf = (cells: unknown[]): string => unparse([cells], { escapeFormulae: FORMULA });

/** `2027-01-06 14:25:00` */
const clockText = (time: number, utcOffsetMinutes: number): string =>
    new Date(time + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 19).replace('T', ' ');

const cellsOf = (session: Session): unknown[] => {
    const { startedAt, endedAt, utcOffsetMinutes, stretches } = session;
    const offsetAtEnd = stretches.at(-1)?.utcOffsetMinutes ?? utcOffsetMinutes;
    return [
        clockText(startedAt, utcOffsetMinutes),
        endedAt === null ? null : clockText(endedAt, offsetAtEnd),
        session.creditedMinutes,
        subjectNameOf(session),
    ];
};

/** A row for each climb that Records lists, oldest first, on the clock of where it was climbed. */
export const csvFormat: FileFormat = {
    extension: 'csv',
    write: async ({ sessions }, giveWay) => {
        const listed = sessions
            .filter(({ deleted }) => !deleted)
            .sort((left, right) => left.startedAt - right.startedAt);
        const heading = lineOf(COLUMNS.map((column) => i18n.t(`backup.csv.${column}`)));
        const rows = await mapInSlices(listed, (session) => lineOf(cellsOf(session)), giveWay);
        return BYTE_ORDER_MARK + [heading, ...rows, ''].join(LINE_END);
    },
};
