import {
  COVER_MOTIF_RATIO,
  getCoverDesign,
  KIND_LABELS,
  type CoverSubject,
} from '@foldline/contract';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fonts } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';
import { fitTitle, getMonogram } from './fitTitle';

/** A narrower cover shows the title's initials. */
const MIN_TITLE_WIDTH = 72;

interface TypographicCoverProps {
  subject: CoverSubject;
  width: number;
  height: number;
}

/** Stands in for the image of a poster that has none. */
export function TypographicCover({
  subject,
  width,
  height,
}: TypographicCoverProps) {
  const { title, kind, year } = subject;
  const {
    backgroundColor,
    textColor: color,
    viewBox,
    shapes,
  } = getCoverDesign(subject);
  const hasFullTitle = width >= MIN_TITLE_WIDTH;
  const text = hasFullTitle ? title.toUpperCase() : getMonogram(title);
  const margin = width * 0.08;
  const motifHeight = height * COVER_MOTIF_RATIO;
  const captionSize = hasFullTitle ? Math.max(7, width * 0.052) : 0;
  const { lineCount, ...titleSize } = fitTitle(
    text,
    width - 2 * margin,
    height - motifHeight - 1.5 * margin - 2 * captionSize,
  );

  return (
    <View aria-hidden style={{ width, height, backgroundColor }}>
      <Svg
        width={width}
        height={motifHeight}
        viewBox={viewBox}
        preserveAspectRatio="xMidYMax slice">
        {shapes.map(shape => (
          <Path
            key={shape.path}
            d={shape.path}
            fill={shape.color}
            fillRule="evenodd"
          />
        ))}
      </Svg>
      <View style={[styles.textBlock, { paddingHorizontal: margin }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={lineCount}
          style={[styles.title, titleSize, { color }]}>
          {text}
        </Text>
        {hasFullTitle && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[
              styles.caption,
              { color, fontSize: captionSize, marginTop: captionSize / 2 },
            ]}>
            {joinDetails(KIND_LABELS[kind].toUpperCase(), year)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  textBlock: { flex: 1, justifyContent: 'center' },
  title: { fontFamily: fonts.bold, textAlign: 'center' },
  caption: {
    fontFamily: fonts.semiBold,
    letterSpacing: 0.8,
    textAlign: 'center',
  },
});
