import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';

const READ_TIMEOUT_MS = 5000;

// Leaves a bare transparent canvas; the screen draws the frame and the buttons.
const WEB_STYLE = `
  html, body, .m-signature-pad { background: transparent; }
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--body { top: 0; bottom: 0; }
  .m-signature-pad--body canvas { box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

function SignaturePadView({ref, penColor, style, onBegin, onChange}) {
  const canvas = useRef(null);
  const points = useRef([]);
  const size = useRef({width: 0, height: 0});
  const pendingReads = useRef([]);

  function setPoints(nextPoints) {
    points.current = nextPoints;
    onChange?.(nextPoints.length);
  }

  function clear() {
    canvas.current.clearSignature();
    setPoints([]);
  }

  // The WebView answers in order, so the points arrive before the image.
  function read() {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () =>
          reject(
            new Error(
              `The signature pad did not answer within ${READ_TIMEOUT_MS} ms.`,
            ),
          ),
        READ_TIMEOUT_MS,
      );
      pendingReads.current.push(signature => {
        clearTimeout(timer);
        resolve(signature);
      });
      canvas.current.getData();
      canvas.current.readSignature();
    });
  }

  function resolveReads(signature) {
    pendingReads.current
      .splice(0)
      .forEach(resolveRead => resolveRead(signature));
  }

  // The canvas redraws strokes at their old coordinates, so a smaller pad would crop them.
  function handleLayout({nativeEvent: {layout}}) {
    const previous = size.current;
    size.current = layout;
    const isCropped = points.current.some(
      ({x, y}) =>
        (layout.width < previous.width && x > layout.width) ||
        (layout.height < previous.height && y > layout.height),
    );
    if (isCropped) {
      clear();
    }
  }

  useImperativeHandle(ref, () => ({clear, read}));

  return (
    <View style={style} onLayout={handleLayout}>
      <SignatureCanvas
        ref={canvas}
        penColor={penColor}
        minWidth={1.2}
        maxWidth={3}
        imageType="image/png"
        webStyle={WEB_STYLE}
        webviewContainerStyle={styles.webView}
        onBegin={onBegin}
        onEnd={() => canvas.current.getData()}
        onGetData={json =>
          setPoints(JSON.parse(json).flatMap(stroke => stroke.points))
        }
        onOK={dataUri =>
          resolveReads({
            pointCount: points.current.length,
            base64: dataUri.split(',')[1],
          })
        }
        onEmpty={() => resolveReads({pointCount: 0, base64: null})}
        // The page reloads, blank, when penColor changes or iOS ends the WebView's process.
        onLoadEnd={() => setPoints([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});

export const signaturePad = {View: SignaturePadView};
