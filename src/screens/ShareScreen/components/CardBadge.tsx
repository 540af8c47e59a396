import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLine } from './CardLine';

interface CardBadgeProps {
    /** One point of the card's design. */
    unit: number;
    caption: string;
    name: string;
    detail: string;
}

/** A long name shrinks to stay on its line. */
const NAME = { largest: 17, room: 460 };

/** A milestone or a kind. Its child is the picture. */
export const CardBadge = ({
    unit,
    caption,
    name,
    detail,
    children,
}: PropsWithChildren<CardBadgeProps>) => (
    <View style={[styles.row, { gap: 12 * unit }]}>
        {children}
        <View style={styles.words}>
            <CardLine size={Math.min(NAME.largest, NAME.room / name.length) * unit} kind="heading">
                {name}
            </CardLine>
            <CardLine size={12 * unit} kind="note">
                {`${detail} · ${caption}`}
            </CardLine>
        </View>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    words: { flex: 1 },
});
