import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import SignaturePad from 'signature_pad';

const CANVAS_STYLE = {position: 'absolute', width: '100%', height: '100%'};

function countPoints(pad) {
  return pad.toData().flatMap(stroke => stroke.points).length;
}

/** Draws with signature_pad, the library that the phone's pad embeds. */
function SignaturePadView({ref, penColor, style, onBegin, onChange}) {
  const canvasRef = useRef(null);
  const padRef = useRef(null);
  const callbacksRef = useRef(null);

  useEffect(() => {
    callbacksRef.current = {onBegin, onChange};
  });

  useEffect(() => {
    const canvas = canvasRef.current;
    const pad = new SignaturePad(canvas, {penColor, minWidth: 1, throttle: 0});
    const reportChange = () =>
      callbacksRef.current.onChange?.(countPoints(pad));
    const resizeObserver = new ResizeObserver(() => {
      canvas.width = canvas.offsetWidth;
      canvas.height = canvas.offsetHeight;
      pad.clear();
      reportChange();
    });
    pad.addEventListener('beginStroke', () => callbacksRef.current.onBegin?.());
    pad.addEventListener('endStroke', reportChange);
    resizeObserver.observe(canvas);
    padRef.current = pad;
    return () => {
      resizeObserver.disconnect();
      pad.off();
    };
  }, [penColor]);

  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current.clear();
      onChange?.(0);
    },
    read: async () => ({
      pointCount: countPoints(padRef.current),
      base64: padRef.current.toDataURL().split(',')[1],
    }),
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        data-testid="signature-pad"
        style={CANVAS_STYLE}
      />
    </View>
  );
}

export const signaturePad = {View: SignaturePadView};
