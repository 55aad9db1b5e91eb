import {useState} from 'react';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {createThemedStyles, useAppTheme} from '../../theme';
import {Text} from '../basics/Text';

const PLOT_HEIGHT = 132;
const MAX_BAR_WIDTH = 40;
const BAR_SHARE_OF_COLUMN = 0.58;
// Leaves room above the tallest bar for its value.
const SCALE_HEADROOM = 1.18;

/**
 * Vertical bars that fill the available width, each with its value on top.
 * It is hidden from screen readers: the caller labels its container.
 * @param {{columns: {label: string, value: number}[], formatValue: (value: number) => string}} props
 */
export function ColumnChart({columns, formatValue}) {
  const theme = useAppTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const columnWidth = width / columns.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_SHARE_OF_COLUMN);
  const gap = columnWidth - barWidth;
  const maxValue = Math.max(1, ...columns.map(column => column.value));

  const data = columns.map(({value}) => ({
    value,
    topLabelComponent: () => (
      <ChartLabel width={columnWidth}>{formatValue(value)}</ChartLabel>
    ),
  }));

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.plot}>
        {width > 0 && (
          <BarChart
            data={data}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={maxValue * SCALE_HEADROOM}
            barWidth={barWidth}
            spacing={gap}
            initialSpacing={gap / 2}
            endSpacing={0}
            barBorderRadius={5}
            frontColor={theme.accents.blue}
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisColor={theme.colors.outline}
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

function ChartLabel({width, color, children}) {
  return (
    <Text
      variant="small"
      color={color}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={{width}}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(() => ({
  chart: {pointerEvents: 'none'},
  plot: {height: PLOT_HEIGHT + 8, overflow: 'hidden'},
  labels: {flexDirection: 'row'},
}));
