import { useCallback, useRef, useState } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { displayName } from '../../../app.json';
import { FADE_MS } from '../../constants/theme';
import {
  DismissOverlaysContext,
  OverlayContext,
} from '../../context/OverlayContext';
import OverlayLayer from './OverlayLayer';

/**
 * Shows every sheet and dialog, and `topLayer` above them, in one Modal. iOS
 * cannot present a second Modal while another is open or closing, and a ring
 * must appear over anything without discarding it.
 */
const OverlayProvider = ({ topLayer, children }) => {
  const [overlays, setOverlays] = useState([]);
  const nextIdRef = useRef(0);
  // The `close` function of each open overlay, by component.
  const [closers] = useState(() => new Map());

  const openOverlay = useCallback(
    (Component, props) =>
      new Promise(resolve => {
        // The second tap of a double tap arrives before the Modal covers its target.
        if (closers.has(Component)) {
          resolve(undefined);
          return;
        }
        const id = nextIdRef.current++;
        const close = result => {
          closers.delete(Component);
          Keyboard.dismiss();
          setOverlays(items =>
            items.map(item =>
              item.id === id ? { ...item, isOpen: false } : item,
            ),
          );
          setTimeout(
            () => setOverlays(items => items.filter(item => item.id !== id)),
            FADE_MS,
          );
          resolve(result);
        };
        closers.set(Component, close);
        Keyboard.dismiss();
        setOverlays(items => [
          ...items,
          { id, Component, props, close, isOpen: true },
        ]);
      }),
    [closers],
  );

  const dismissOverlays = useCallback(
    () => closers.forEach(close => close()),
    [closers],
  );

  const activeOverlay = topLayer
    ? null
    : overlays.findLast(item => item.isOpen);
  return (
    <OverlayContext value={openOverlay}>
      {/* Not collapsable, or hiding it would move the native stack to a new parent. */}
      <View
        collapsable={false}
        className="flex-1"
        aria-hidden={Boolean(topLayer || activeOverlay)}
      >
        <DismissOverlaysContext value={dismissOverlays}>
          {children}
        </DismissOverlaysContext>
      </View>
      {(topLayer || overlays.length > 0) && (
        <Modal
          aria-label={activeOverlay?.props?.title ?? displayName}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={() => activeOverlay?.close()}
        >
          {overlays.map(overlay => (
            <OverlayLayer
              key={overlay.id}
              overlay={overlay}
              isActive={overlay === activeOverlay}
            />
          ))}
          {topLayer}
        </Modal>
      )}
    </OverlayContext>
  );
};

export default OverlayProvider;
