import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {spacing, useAppTheme} from '../../theme';

// The matcher misses faces under a fifth of the frame's short side, so the oval
// is as large as the screen allows.
const SHAPES = {
  oval: {aspectRatio: 0.76, maxWidth: 440, cornerShare: [0.5, 0.5]},
  code: {aspectRatio: 1.2, maxWidth: 380, cornerShare: [0.08, 0.096]},
};

const STROKE_WIDTH = 4;

/** Returns the largest opening of `shape` that fits in the centre of `area`. */
function measureOpening(area, {aspectRatio, maxWidth}) {
  const width = Math.min(
    maxWidth,
    area.width - 3 * spacing.xxl,
    (area.height - spacing.xl) * aspectRatio,
  );
  const height = width / aspectRatio;
  return {width, height, top: (area.height - height) / 2};
}

/** The controls change height with each hint. The opening moves only if they would overlap it. */
function buildOpeningPath({initialArea, area}, shape) {
  const initialOpening = measureOpening(initialArea, shape);
  const isOverlapped =
    initialOpening.top + initialOpening.height + STROKE_WIDTH > area.height;
  const {width, height, top} = isOverlapped
    ? measureOpening(area, shape)
    : initialOpening;
  const {cornerShare} = shape;
  const radiusX = width * cornerShare[0];
  const radiusY = height * cornerShare[1];
  const edgeX = width - 2 * radiusX;
  const edgeY = height - 2 * radiusY;
  const corner = `a${radiusX} ${radiusY} 0 0 1`;
  return [
    `M${(area.width - edgeX) / 2} ${top}`,
    `h${edgeX} ${corner} ${radiusX} ${radiusY}`,
    `v${edgeY} ${corner} ${-radiusX} ${radiusY}`,
    `h${-edgeX} ${corner} ${-radiusX} ${-radiusY}`,
    `v${-edgeY} ${corner} ${radiusX} ${-radiusY}z`,
  ].join(' ');
}

function MeasuredGuide({shape, tone}) {
  const theme = useAppTheme();
  const [layout, setLayout] = useState(null);
  const area = layout?.area;
  const openingPath =
    shape && layout && buildOpeningPath(layout, SHAPES[shape]);

  function handleLayout(event) {
    const nextArea = event.nativeEvent.layout;
    setLayout(current => ({
      initialArea: current?.initialArea ?? nextArea,
      area: nextArea,
    }));
  }

  return (
    <View aria-hidden style={styles.area} onLayout={handleLayout}>
      {openingPath ? (
        <Svg
          width={area.width}
          height={area.height}
          style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${area.width}V${area.height}H0z ${openingPath}`}
            fill={theme.colors.cameraScrim}
            fillRule="evenodd"
          />
          <Path
            d={openingPath}
            fill="none"
            stroke={tone ? theme.tones[tone].bar : theme.colors.onCamera}
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      ) : null}
    </View>
  );
}

/** Fills the free space over a camera and dims it, except for one opening. */
export function ViewfinderGuide(guideProps) {
  const {width, height, fontScale} = useWindowDimensions();
  // A new window is measured from scratch.
  return (
    <MeasuredGuide key={[width, height, fontScale].join()} {...guideProps} />
  );
}

const styles = StyleSheet.create({area: {flex: 1, minHeight: 96}});
