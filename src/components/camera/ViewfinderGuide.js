import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {spacing, useAppTheme} from '../../theme';

// The matcher misses faces under a fifth of the frame's short side, so the oval
// is as large as the screen allows.
const SHAPES = {
  oval: {aspectRatio: 0.76, maxWidth: 440, cornerShare: [0.5, 0.5]},
  code: {aspectRatio: 1.2, maxWidth: 380, cornerShare: [0.08, 0.096]},
};

function buildOpeningPath(area, {aspectRatio, maxWidth, cornerShare}) {
  const width = Math.min(
    maxWidth,
    area.width - 3 * spacing.xxl,
    (area.height - spacing.xl) * aspectRatio,
  );
  const height = width / aspectRatio;
  const radiusX = width * cornerShare[0];
  const radiusY = height * cornerShare[1];
  const edgeX = width - 2 * radiusX;
  const edgeY = height - 2 * radiusY;
  const corner = `a${radiusX} ${radiusY} 0 0 1`;
  return [
    `M${(area.width - edgeX) / 2} ${(area.height - height) / 2}`,
    `h${edgeX} ${corner} ${radiusX} ${radiusY}`,
    `v${edgeY} ${corner} ${-radiusX} ${radiusY}`,
    `h${-edgeX} ${corner} ${-radiusX} ${-radiusY}`,
    `v${-edgeY} ${corner} ${radiusX} ${-radiusY}z`,
  ].join(' ');
}

/** Fills the free space over a camera and dims it, except for one opening. */
export function ViewfinderGuide({shape, tone}) {
  const theme = useAppTheme();
  const [area, setArea] = useState(null);
  const openingPath = shape && area && buildOpeningPath(area, SHAPES[shape]);

  return (
    <View
      aria-hidden
      style={styles.area}
      onLayout={event => setArea(event.nativeEvent.layout)}>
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
            strokeWidth={4}
          />
        </Svg>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({area: {flex: 1, minHeight: 96}});
