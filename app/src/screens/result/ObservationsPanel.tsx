import type { Scan } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { FeatureRow } from '../../components/FeatureRow';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { space } from '../../styles/tokens';
import { formatGrade } from '../../utils/labels';
import { getChosenCandidate } from './scanStatus';

const GRADE_NOTES = {
  suggested:
    'A photo can miss stains and fading, so check it yourself, and look at the back.',
  assumed:
    'The photo does not show the condition well enough, so this grade is assumed.',
  user: 'The grade that you chose.',
};

/** Why the poster matched, and what the photo shows of its condition. */
export function ObservationsPanel({
  scan,
  onChangeGrade,
}: {
  scan: Scan;
  onChangeGrade: () => void;
}) {
  const evidence = getChosenCandidate(scan)?.evidence;
  const findings = scan.conditionFindings.map(finding => finding.description);
  const isClean = findings.length === 0 && scan.gradeSource === 'suggested';
  const observations = isClean
    ? ['We found no tears, creases or paper loss.']
    : findings;
  return (
    <View>
      <SectionTitle
        title="What we saw"
        action={<Pill label="Change grade" onPress={onChangeGrade} />}
      />
      <Panel style={styles.panel}>
        {evidence?.isArtworkMatch && (
          <FeatureRow
            icon="image"
            background="lavender"
            title="Matched by artwork"
            description="Details across the sheet line up with our reference image."
          />
        )}
        {evidence && evidence.matchedText.length > 0 && (
          <FeatureRow
            icon="font"
            background="sky"
            title="Matched by the words"
            description={evidence.matchedText
              .map(text => `“${text}”`)
              .join(', ')}
          />
        )}
        <FeatureRow
          icon="magnifying-glass"
          background="mint"
          title={`Condition ${formatGrade(scan.conditionGrade)}`}
          description={[...observations, GRADE_NOTES[scan.gradeSource]].join(
            '\n',
          )}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.lg, marginTop: space.xs },
});
