import { useState } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Disclaimer } from '../../components/Disclaimer';
import { HeroHeader } from '../../components/HeroHeader';
import { KeyboardSafeView } from '../../components/KeyboardSafeView';
import { PullToRefresh } from '../../components/PullToRefresh';
import { useWantedPosters } from '../../hooks/useWantedPosters';
import { useRecentWorks } from '../../hooks/useWorks';
import { layout } from '../../styles/layout';
import { RecentWorks } from './RecentWorks';
import { SearchExamples } from './SearchExamples';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { WantedSection } from './WantedSection';

function Overview({ onSearch }: { onSearch: (text: string) => void }) {
  const wantedPosters = useWantedPosters();
  const { works, clearWorks } = useRecentWorks();
  const hasEstimates = works.length > 0 || Boolean(wantedPosters.data?.length);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh resource={wantedPosters} />}
      contentContainerStyle={layout.content}>
      {!hasEstimates && <SearchExamples onSearch={onSearch} />}
      <WantedSection resource={wantedPosters} />
      {works.length > 0 && <RecentWorks works={works} onClear={clearWorks} />}
      {hasEstimates && <Disclaimer />}
    </ScrollView>
  );
}

export function LookUpScreen() {
  const [text, setText] = useState('');
  return (
    <KeyboardSafeView style={layout.screen}>
      <HeroHeader>
        <AppText role="heading" variant="title">
          Look up
        </AppText>
        <SearchField value={text} onChangeText={setText} />
      </HeroHeader>
      {text.trim() === '' ? (
        <Overview onSearch={setText} />
      ) : (
        <SearchResults text={text} />
      )}
    </KeyboardSafeView>
  );
}
