import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTapGuard } from '@src/components/ui/tapGuard';
import type { TimerPhase } from '@src/core/timer/readout';
import { useApp } from '@src/hooks/useApp';
import { useSpace } from '@src/hooks/useKeys';
import { centredColumn, space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { useStart } from '../hooks/useStart';
import { RoundControl } from './RoundControl';
import { SoundControl } from './SoundControl';
import { StopControl } from './StopControl';

export const Controls = ({ phase }: { phase: TimerPhase }) => {
    const { t } = useTranslation();
    const { engine } = useApp();
    const isClimbing = phase === 'climbing';
    const { start, prompt } = useStart();
    const action = isClimbing ? 'pause' : 'start';
    const act = isClimbing ? () => void engine.pause() : start;
    useSpace(useTapGuard(action, act, { meaning: phase }).onPress);

    return (
        <View style={styles.row}>
            <StopControl phase={phase} />
            <RoundControl
                testID={action}
                glyph={isClimbing ? 'pause' : 'play'}
                label={t(`climb.mainAction.${phase}`)}
                mainColour={skyPalette.phase[phase]}
                meaning={phase}
                onPress={act}
            />
            <SoundControl />
            {prompt}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { ...centredColumn, maxWidth: 380, flexDirection: 'row', paddingHorizontal: space.l },
});
