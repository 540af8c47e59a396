import { Modal } from 'react-native';

import type { OverlayProps } from './Overlay';

/** In a browser a Modal keeps the keyboard's focus inside, and closes on Escape. */
export const Overlay = ({ label, onClose, children }: OverlayProps) => (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
        {children}
    </Modal>
);
