import { View, type ViewProps } from 'react-native';

import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

export const Card = ({ style, ...rest }: ViewProps) => (
    <View style={[useSheet().card, style]} {...rest} />
);

const useSheet = themedSheet((palette) => ({
    card: {
        gap: space.l,
        padding: space.l,
        borderRadius: corner.card,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.card,
    },
}));
