import { useCallback, useRef, useState } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { displayName } from '../../../app.json';
import { FADE_MS } from '../../constants/theme';
import { OverlayContext } from '../../context/OverlayContext';
import OverlayLayer from './OverlayLayer';

/**
 * Shows every sheet and dialog, and `topLayer` above them, in one Modal. iOS
 * cannot present a second Modal while another is open or closing, and a ring
 * must appear over anything without discarding it.
 */
const OverlayProvider = ({ topLayer, children }) => {
  const [overlays, setOverlays] = useState([]);
  const nextIdRef = useRef(0);

  const openOverlay = useCallback(
    (Component, props) =>
      new Promise(resolve => {
        const id = nextIdRef.current++;
        const close = result => {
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
        Keyboard.dismiss();
        setOverlays(items => [
          ...items,
          { id, Component, props, close, isOpen: true },
        ]);
      }),
    [],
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
        {children}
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
