import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimerPhase } from '@src/core/timer/readout';
import { pauseClimb, startClimb } from '@src/state/climbActions';
import { centredColumn, space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { RoundControl } from './RoundControl';
import { SoundControl } from './SoundControl';
import { StopControl } from './StopControl';

export const Controls = ({ phase }: { phase: TimerPhase }) => {
    const { t } = useTranslation();
    const isClimbing = phase === 'climbing';

    return (
        <View style={styles.row}>
            <StopControl phase={phase} />
            <RoundControl
                testID={isClimbing ? 'pause' : 'start'}
                glyph={isClimbing ? 'pause' : 'play'}
                label={t(`climb.mainAction.${phase}`)}
                mainColour={skyPalette.phase[phase]}
                meaning={phase}
                onPress={isClimbing ? pauseClimb : startClimb}
            />
            <SoundControl />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { ...centredColumn, maxWidth: 380, flexDirection: 'row', paddingHorizontal: space.l },
});
