import {
    type KeyDownEvent,
    Platform,
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@src/theme/metrics';

import { type TapGuardOptions, useTapGuard } from './tapGuard';

interface TappableProps
    extends
        Omit<PressableProps, 'style' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'>,
        TapGuardOptions {
    /** What a screen reader calls it. */
    label: string;
    onPress: () => void;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** On the web, Space presses only buttons, yet it is the standard key for radios and switches. */
const spaceKeyProps = ({ role = 'button', onPress }: Pick<TappableProps, 'role' | 'onPress'>) =>
    Platform.OS === 'web' && role !== 'button'
        ? {
              onKeyDown: (event: KeyDownEvent) => {
                  if (event.nativeEvent.key !== ' ') return;
                  event.preventDefault();
                  onPress();
              },
          }
        : {};

/** The base of every control: a name, a role, a thumb-sized target, feedback and a tap guard. */
export const Tappable = ({
    label,
    onPress,
    meaning,
    appearsByItself,
    isDisabled = false,
    style,
    ...rest
}: TappableProps) => {
    const handlers = useTapGuard(rest.testID ?? label, onPress, { meaning, appearsByItself });
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                isDisabled && styles.disabled,
            ]}
            {...spaceKeyProps({ role: rest.role, onPress: handlers.onPress })}
            {...rest}
            {...handlers}
        />
    );
};

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
});
