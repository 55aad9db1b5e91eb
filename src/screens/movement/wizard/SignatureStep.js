import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../../components';
import {MovementLinesCard} from '../../../components/cards/MovementLinesCard';
import {SignatureField} from '../../../components/inputs/SignatureField';
import {useIsShortLandscape} from '../../../components/layout/useIsShortLandscape';
import {describeLines, getDeclaration} from '../../../domain/movementDraft';
import {getSignatureUri, isSignatureComplete} from '../../../domain/signature';
import {getFirstName, joinParts} from '../../../formatting';
import {selectOrganisation} from '../../../store/deviceSlice';
import {setSignature} from '../../../store/movementDraftSlice';
import {spacing, useIsWide} from '../../../theme';
import {WizardScreen} from './WizardScreen';

const MIN_PAD_HEIGHT = 176;
// A taller pad would store an image in which the signature is small.
const MAX_PAD_HEIGHT = 280;
const MAX_LANDSCAPE_PAD_HEIGHT = 400;
const MIN_HEIGHT_FOR_HEADING = 700;
// Everything on the step but the lines, and the height of one line with its icon.
const FIXED_CONTENT_HEIGHT = 560;
const EXPANDED_LINE_HEIGHT = 72;

export function SignatureStep({wizard}) {
  const {t} = useTranslation('movement');
  const dispatch = useDispatch();
  const {height, fontScale} = useWindowDimensions();
  const scaledHeight = height / fontScale;
  const {draft, equipment} = wizard;
  const {name, badgeNo} = equipment.employee;
  const organisation = useSelector(selectOrganisation);
  const declaration =
    draft.signature?.declaration ?? getDeclaration(organisation, draft.type);
  const fieldRef = useRef(null);
  const [error, setError] = useState(null);

  const isShort = useIsShortLandscape();
  const isLandscape = useIsWide() || isShort;
  const fixedHeight = FIXED_CONTENT_HEIGHT - (isLandscape ? MIN_PAD_HEIGHT : 0);
  const isDense =
    fixedHeight + draft.lines.length * EXPANDED_LINE_HEIGHT > scaledHeight;

  function clearSignature() {
    fieldRef.current.clear();
    dispatch(setSignature(null));
    setError(null);
  }

  async function acceptSignature() {
    try {
      const signature = draft.signature ?? (await fieldRef.current.read());
      if (!isSignatureComplete(signature)) {
        setError(
          signature.pointCount > 0
            ? t('signature.tooShort')
            : t('problems.signatureRequired'),
        );
        return;
      }
      dispatch(setSignature({...signature, declaration}));
      wizard.goNext();
    } catch {
      setError(t('signature.readFailed'));
    }
  }

  function handleStrokeBegin() {
    setError(null);
    wizard.recordActivity();
  }

  return (
    <WizardScreen
      wizard={wizard}
      scroll={false}
      problem={null}
      secondaryAction={{label: t('signature.clear'), onPress: clearSignature}}
      primaryAction={{label: t('signature.accept'), onPress: acceptSignature}}>
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        {/* Only the text scrolls: a scrolling ancestor would take the pad's strokes. */}
        <ScrollView
          persistentScrollbar
          tabIndex={0}
          style={isLandscape ? styles.landscapeTerms : styles.terms}
          contentContainerStyle={styles.termsContent}>
          {scaledHeight >= MIN_HEIGHT_FOR_HEADING && (
            <Text variant="title" role="heading">
              {t('signature.heading', {name: getFirstName(name)})}
            </Text>
          )}
          <MovementLinesCard
            lines={describeLines(draft.lines, equipment)}
            isDense={isDense}
          />
          <Text variant="caption" color="secondary">
            {declaration}
          </Text>
        </ScrollView>
        <SignatureField
          ref={fieldRef}
          caption={joinParts(name, t('common:badgeNamed', {badgeNo}))}
          error={error}
          acceptedUri={draft.signature && getSignatureUri(draft.signature)}
          onBegin={handleStrokeBegin}
          style={isLandscape ? styles.landscapePad : styles.pad}
        />
      </View>
    </WizardScreen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.sm, paddingBottom: spacing.md},
  landscapeContent: {flexDirection: 'row', gap: spacing.xl},
  terms: {flexGrow: 0, flexShrink: 1},
  landscapeTerms: {flex: 1},
  termsContent: {gap: spacing.sm},
  pad: {minHeight: MIN_PAD_HEIGHT, maxHeight: MAX_PAD_HEIGHT},
  landscapePad: {maxHeight: MAX_LANDSCAPE_PAD_HEIGHT},
});
