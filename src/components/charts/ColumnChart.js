import {useState} from 'react';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {createThemedStyles, spacing, useAppTheme} from '../../theme';
import {Text} from '../basics/Text';

const MAX_BAR_WIDTH = 40;
const BAR_RADIUS = 6;
const BAR_SHARE_OF_COLUMN = 0.58;
const VALUE_LABEL_HEIGHT = 24;
const MAX_LABEL_SCALE = 1.2;

/**
 * Vertical bars that fill the available width, each with its value on top.
 * It is hidden from screen readers: the caller labels its container.
 * @param {{columns: {label: string, value: number}[], height: number, formatValue: (value: number) => string}} props
 */
export function ColumnChart({columns, height, formatValue}) {
  const theme = useAppTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const columnWidth = width / columns.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_SHARE_OF_COLUMN);
  const gap = columnWidth - barWidth;
  const maxValue = Math.max(1, ...columns.map(column => column.value));

  const data = columns.map(({value}) =>
    buildBar(value, formatValue(value), columnWidth),
  );

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {/* BarChart applies `initialSpacing` twice, so the first half gap is padding. */}
      <View style={[styles.plot, {height, paddingLeft: gap / 2}]}>
        {width > 0 && (
          <BarChart
            data={data}
            width={width}
            height={height}
            maxValue={(maxValue * height) / (height - VALUE_LABEL_HEIGHT)}
            barWidth={barWidth}
            spacing={gap}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            frontColor={theme.accents.blue}
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            disablePress
            disableScroll
            animationDuration={0}
          />
        )}
      </View>
      <View style={styles.labels}>
        {columns.map(({label}) => (
          <ChartLabel key={label} width={columnWidth} color="secondary">
            {label}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}

function buildBar(value, valueLabel, labelWidth) {
  return {
    value,
    topLabelComponent: () => (
      <ChartLabel width={labelWidth}>{valueLabel}</ChartLabel>
    ),
  };
}

function ChartLabel({width, color, children}) {
  return (
    <Text
      variant="small"
      color={color}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={{width}}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chart: {pointerEvents: 'none'},
  plot: {overflow: 'hidden'},
  labels: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
