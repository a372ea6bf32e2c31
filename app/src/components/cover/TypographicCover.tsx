import { KIND_LABELS, type Description } from '@foldline/contract';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fonts } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';
import { fitTitle, getMonogram } from './fitTitle';
import { MOTIF_SIZE, MOTIFS } from './motifs';
import { getEraPalettes } from './palettes';

export type CoverSubject = Pick<Description, 'title' | 'kind' | 'year'>;

/** A narrower cover shows the title's initials. */
const MIN_TITLE_WIDTH = 72;

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
}

interface TypographicCoverProps {
  subject: CoverSubject;
  width: number;
  height: number;
}

/** Artwork for a poster with no image: its kind's motif in its era's colors. */
export function TypographicCover({
  subject: { title, kind, year },
  width,
  height,
}: TypographicCoverProps) {
  const hash = hashText(title.toLowerCase());
  const motifs = MOTIFS[kind];
  const motif = motifs[hash % motifs.length]!;
  const palettes = getEraPalettes(year);
  const [backgroundColor, color, primary, secondary] =
    palettes[Math.floor(hash / motifs.length) % palettes.length]!;

  const hasFullTitle = width >= MIN_TITLE_WIDTH;
  const text = hasFullTitle ? title.toUpperCase() : getMonogram(title);
  const margin = width * 0.08;
  const motifHeight = height * 0.53;
  const captionSize = hasFullTitle ? Math.max(7, width * 0.052) : 0;
  const { lineCount, ...titleSize } = fitTitle(
    text,
    width - 2 * margin,
    height - motifHeight - margin - 2 * captionSize,
  );

  return (
    <View aria-hidden style={{ width, height, backgroundColor }}>
      <Svg
        width={width}
        height={motifHeight}
        viewBox={`0 0 ${MOTIF_SIZE.width} ${MOTIF_SIZE.height}`}
        preserveAspectRatio="xMidYMax slice">
        <Path d={motif.back} fill={secondary} fillRule="evenodd" />
        <Path d={motif.front} fill={primary} fillRule="evenodd" />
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
