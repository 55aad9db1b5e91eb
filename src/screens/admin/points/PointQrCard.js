import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Button, Card, ErrorBanner, Text} from '../../../components';
import {buildPointQrText} from '../../../domain/pointQrCode';
import {useSharePointQrCode} from '../../../queries/points';
import {radius, useAppTheme} from '../../../theme';

const QR_SIZE = 200;
// Scanners need a light margin of four modules, in the shared image too.
const QUIET_ZONE = 32;

export function PointQrCard({point}) {
  const {t} = useTranslation('admin');
  const {colors} = useAppTheme();
  const svgRef = useRef(null);
  const shareQrCode = useSharePointQrCode(point);

  const renderPng = () =>
    new Promise(resolve => svgRef.current.toDataURL(resolve));

  return (
    <Card title={t('points.qrTitle')}>
      <View
        accessible
        role="img"
        aria-label={t('points.qrLabel', {name: point.name})}
        style={styles.qrCode}>
        <QRCode
          value={buildPointQrText(point.code)}
          size={QR_SIZE}
          quietZone={QUIET_ZONE}
          color={colors.ink}
          backgroundColor={colors.paper}
          getRef={svg => {
            svgRef.current = svg;
          }}
        />
      </View>
      <Text variant="caption" color="secondary" align="center">
        {t('points.qrHint')}
      </Text>
      <ErrorBanner error={shareQrCode.error} />
      <Button
        compact
        variant="secondary"
        icon="share-variant-outline"
        label={t('points.shareQr')}
        loading={shareQrCode.isPending}
        onPress={() => shareQrCode.mutate(renderPng)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
